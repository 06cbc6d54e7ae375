export function create<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  if (className) element.className = className;
  element.append(...children);
  return element;
}

/** Its icon comes from the styles. */
export function iconButton(className: string, label: string): HTMLButtonElement {
  const button = create('button', `icon-button ${className}`);
  button.setAttribute('aria-label', label);
  return button;
}

/** Puts `frame` where `block` is, and passes the block's source line on to it. */
export function takePlaceOf(block: HTMLElement, frame: HTMLElement): void {
  if (block.dataset.line) frame.dataset.line = block.dataset.line;
  delete block.dataset.line;
  block.replaceWith(frame);
}

/** Like `replaceChildren`, but a child that stays is not detached, so it keeps its layout. */
export function reconcileChildren(parent: Element, children: ChildNode[]): void {
  const retained = new Set(children);
  for (const child of [...parent.childNodes]) {
    if (!retained.has(child)) child.remove();
  }
  let cursor = parent.firstChild;
  for (const child of children) {
    if (child === cursor) cursor = cursor.nextSibling;
    else parent.insertBefore(child, cursor);
  }
}

/** Parses HTML where nothing in it loads or runs. For reading its text, never for showing. */
export function parseInert(html: string): DocumentFragment {
  const template = document.createElement('template');
  template.innerHTML = html;
  return template.content;
}

export function closestTo<Found extends Element>(event: Event, selector: string): Found | null {
  return event.target instanceof Element ? event.target.closest<Found>(selector) : null;
}
