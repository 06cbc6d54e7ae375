import { post } from '../app';
import { closestTo } from '../dom';
import { index, slotOf, slotOfLine } from '../view/slots';
import { article } from '../view/viewport';

/** Changes a box, and the page's own copy of the text. */
export function setTask(line: number, checked: boolean): void {
  if (index.setTask(line, checked)) slotOfLine(line)?.showTick(line, checked, index);
}

export function startTicks(): void {
  article.addEventListener('change', (event) => {
    const box = closestTo<HTMLInputElement>(event, 'input[data-line]');
    const line = box && slotOf(box)?.lineOf(box);
    if (!line) return;
    setTask(line, box.checked);
    post({ type: 'taskToggle', line, checked: box.checked });
  });
}
