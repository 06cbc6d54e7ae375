/** A phone announces a sheet by its heading. The browser's sheet needs it as a label. */
export function nameSheets(): void {
  new MutationObserver(() => {
    for (const sheet of document.querySelectorAll('body > [role=dialog]:not([aria-label])')) {
      sheet.ariaLabel = sheet.querySelector('[role=heading]')?.textContent ?? null;
    }
  }).observe(document.body, { childList: true });
}
