// Code is copied by its button or by a long press.
import type { Tokens } from 'marked';

import { post } from '../app';
import { closestTo } from '../dom';
import { skim } from '../markdown/lexer';
import { tokensOfType } from '../markdown/tokens';
import { beginsBlock } from '../slicing/slice';
import { indexed } from '../view/opening';
import { slotOf } from '../view/slots';
import { article } from '../view/viewport';

const LONG_PRESS_MS = 450;
const SLOP = 10;

const withoutLastLineEnd = (text: string): string => text.replace(/\n$/, '');

/** The code blocks in the split block that `line` is in, each one whole. */
async function wholeCodeAt(line: number): Promise<string[]> {
  const index = await indexed();
  const position = index.positionOfLine(line);
  const starts = index.slices.map(beginsBlock);
  const end = starts.indexOf(true, position + 1);
  const pieces = index.slices.slice(starts.lastIndexOf(true, position), end < 0 ? undefined : end);
  const tokens = skim(pieces.map(({ source }) => source).join('')).map(({ token }) => token);
  return tokensOfType<Tokens.Code>(tokens, 'code').map(({ text }) => withoutLastLineEnd(text));
}

export async function copyCode(frame: Element): Promise<void> {
  const shown = withoutLastLineEnd(frame.querySelector('pre')?.textContent ?? '');
  const slice = slotOf(frame)?.slice;
  const wholes = slice?.piece ? await wholeCodeAt(slice.line) : [];
  const whole = wholes.includes(shown) ? shown : wholes.find((code) => code.includes(shown));
  post({ type: 'copyCode', text: whole ?? shown });
}

export function startLongPressToCopy(): void {
  let timer = 0;
  let pressed: PointerEvent | undefined;
  const cancel = (): void => clearTimeout(timer);

  addEventListener('pointerdown', (event) => {
    cancel();
    const frame = event.isPrimary && !closestTo(event, 'button') && closestTo(event, '.code');
    pressed = event;
    if (frame) timer = setTimeout(() => void copyCode(frame), LONG_PRESS_MS);
  });
  addEventListener('pointermove', ({ clientX, clientY }) => {
    if (pressed && Math.hypot(clientX - pressed.clientX, clientY - pressed.clientY) > SLOP)
      cancel();
  });
  addEventListener('pointerup', cancel);
  addEventListener('pointercancel', cancel);
  // The system's own long-press menu would cancel the pointer.
  article.addEventListener('contextmenu', (event) => {
    if (closestTo(event, '.code')) event.preventDefault();
  });
}
