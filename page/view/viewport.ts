// Geometry, in pixels from the top of the document. It holds at any pinch zoom.

export const article = document.querySelector('article') as HTMLElement;

/** The line being read is this far below the top of the screen. */
export const READING_GAP = 12;

/** `scrollY` serves unless zoomed in, since it is sure to follow a script's scrolling at once. */
export const viewTop = (): number => (visualViewport?.offsetTop ? visualViewport.pageTop : scrollY);
export const viewHeight = (): number => visualViewport?.height ?? innerHeight;
export const viewBottom = (): number => viewTop() + viewHeight();

/** Another screen covers the page, or it is being warmed, and nothing has a size. */
export const isHidden = (): boolean =>
  innerHeight === 0 || innerWidth === 0 || !article.offsetWidth;

export const isAtTop = (): boolean => viewTop() < 1;
export const isAtBottom = (): boolean => viewBottom() > document.documentElement.scrollHeight - 2;

export function boundsOf(element: Element | Range): { top: number; bottom: number } {
  const origin = document.documentElement.getBoundingClientRect().top;
  const { top, bottom } = element.getBoundingClientRect();
  return { top: top - origin, bottom: bottom - origin };
}

/** Relative, because platforms disagree on which viewport `scrollTo` moves while zoomed. */
export function scrollViewTo(top: number): void {
  if (Math.abs(top - viewTop()) >= 0.5) scrollBy(0, Math.round(top - viewTop()));
}
