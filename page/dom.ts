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

/** Parses HTML where nothing in it loads or runs. For reading its text, never for showing. */
export function parseInert(html: string): DocumentFragment {
  const template = document.createElement('template');
  template.innerHTML = html;
  return template.content;
}

export function closestTo<Found extends Element>(event: Event, selector: string): Found | null {
  return event.target instanceof Element ? event.target.closest<Found>(selector) : null;
}
