/** Tells the styles how wide each list's numbers get, so that they stay on the screen. */
export function makeRoomForNumbers(root: ParentNode): void {
  for (const list of root.querySelectorAll('ol')) {
    const digits = String(list.start + list.childElementCount - 1).length;
    if (digits > 1) list.style.setProperty('--digits', String(digits));
  }
}
