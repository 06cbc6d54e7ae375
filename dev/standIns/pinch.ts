// An iframe has no zoom of its own, so a pinch scales the frame inside its scrolling parent.
import { PAGE_ZOOM } from '@/core/webView';

interface Point {
  clientX: number;
  clientY: number;
}

/** Two fingers on a touch screen, or on a trackpad, which sends Ctrl and the wheel. */
export function addPinch(frame: HTMLIFrameElement): void {
  const { contentWindow: page, parentElement: screen } = frame;
  if (!page || !screen) return;
  let scale = 1;
  let lastSpread = 0;

  const zoomBy = (factor: number, focus: Point): void => {
    const before = scale;
    const { scrollLeft } = screen;
    const anchor = page.document.elementFromPoint(focus.clientX, focus.clientY);
    const anchorTop = (): number => anchor?.getBoundingClientRect().top ?? 0;
    const topBefore = anchorTop();

    scale = Math.min(Math.max(scale * factor, PAGE_ZOOM.min), PAGE_ZOOM.max);
    Object.assign(frame.style, {
      width: `${100 / Math.min(scale, 1)}%`,
      height: `${100 / scale}%`,
      transform: `scale(${scale})`,
      transformOrigin: '0 0',
    });
    screen.scrollLeft = scrollLeft + focus.clientX * (scale - before);
    page.scrollBy(0, anchorTop() - topBefore + focus.clientY * (1 - before / scale));
  };

  const onTouch = (event: TouchEvent): void => {
    const [one, other] = event.touches;
    if (!one || !other) return;
    if (event.cancelable) event.preventDefault();
    const spread = Math.hypot(one.screenX - other.screenX, one.screenY - other.screenY);
    if (event.type === 'touchmove' && lastSpread) {
      zoomBy(spread / lastSpread, {
        clientX: (one.clientX + other.clientX) / 2,
        clientY: (one.clientY + other.clientY) / 2,
      });
    }
    lastSpread = spread;
  };

  const onWheel = (event: WheelEvent): void => {
    if (!event.ctrlKey) return;
    event.preventDefault();
    zoomBy(Math.exp(-event.deltaY / 200), event);
  };

  // The page resets its zoom through the viewport meta tag, which an iframe ignores.
  const resetZoomOnShow = ({ data }: MessageEvent<string>): void => {
    const isNewDocument = data.startsWith('{"type":"show"');
    if (isNewDocument && scale !== 1) zoomBy(1 / scale, { clientX: 0, clientY: 0 });
  };

  page.document.addEventListener('message', resetZoomOnShow as EventListener);
  page.addEventListener('touchstart', onTouch, { passive: false });
  page.addEventListener('touchmove', onTouch, { passive: false });
  page.addEventListener('wheel', onWheel, { passive: false });
}
