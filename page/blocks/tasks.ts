const BLOCK = /^(?:P|UL|OL|DIV|BLOCKQUOTE|FIGURE|DETAILS)$/;

/** Names each checkbox by its text, and wraps that text so that a finished task can fade. */
export function labelTasks(root: ParentNode): void {
  for (const box of root.querySelectorAll('input')) {
    const text = box.ownerDocument.createElement('span');
    while (box.nextSibling && !BLOCK.test(box.nextSibling.nodeName)) text.append(box.nextSibling);
    box.after(text);
    box.setAttribute('aria-label', text.textContent.trim() || 'Task');
    box.closest('li')?.classList.add('task');
  }
}
