/**
 * Whether a file holds what writing `intended` over `before` leaves when it is cut short: a start
 * of the new bytes, then nothing or the rest of the old ones. Anything else is someone's change.
 */
export function isTornWrite(
  found: Uint8Array,
  intended: Uint8Array,
  before: Uint8Array | null,
): boolean {
  let written = 0;
  while (written < found.length && found[written] === intended[written]) written++;
  if (written === found.length) return true;
  return (
    before?.length === found.length &&
    found.every((byte, index) => index < written || byte === before[index])
  );
}
