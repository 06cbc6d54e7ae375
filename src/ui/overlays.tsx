import { useEffect, useState, type ReactElement } from 'react';
import { create } from 'zustand';

/** A dialog, menu or sheet that is being presented, and may close with a result. */
export interface Overlay<Result = never> {
  isOpen: boolean;
  close(result?: Result): void;
  /** For the dialog, menu or sheet itself to call, once it has left the screen. */
  onClosed(): void;
}

interface Request {
  id: number;
  isDismissed: boolean;
  render(overlay: Overlay<unknown>): ReactElement;
  resolve(result: unknown): void;
}

const useRequests = create<readonly Request[]>(() => []);
let lastId = 0;

/**
 * Shows an overlay, and resolves once it has left the screen: with undefined if it was dismissed.
 * Overlays take turns, because iOS refuses to present one while another is up or still closing.
 */
export function present<Result = never>(
  render: (overlay: Overlay<Result>) => ReactElement,
): Promise<Result | undefined> {
  return new Promise((resolve) => {
    const request: Request = { id: ++lastId, isDismissed: false, render, resolve };
    useRequests.setState((requests) => [...requests, request], true);
  });
}

/** Closes the overlay on screen, as a tap outside it would. */
export function dismissOverlay(): void {
  const [current, ...waiting] = useRequests.getState();
  if (current) useRequests.setState([{ ...current, isDismissed: true }, ...waiting], true);
}

function cancelRequests(): void {
  for (const request of useRequests.getState()) request.resolve(undefined);
  useRequests.setState([], true);
}

export function OverlayHost(): ReactElement | null {
  const current = useRequests((requests) => requests[0]);
  // The queue outlives the screens when Android recreates the activity.
  useEffect(() => cancelRequests, []);
  return current ? <Presented key={current.id} request={current} /> : null;
}

function Presented({ request }: { request: Request }): ReactElement {
  const [closing, setClosing] = useState<{ result: unknown }>();
  return request.render({
    isOpen: !closing && !request.isDismissed,
    close: (result) => setClosing((earlier) => earlier ?? { result }),
    onClosed: () => {
      useRequests.setState((requests) => requests.filter(({ id }) => id !== request.id), true);
      request.resolve(closing?.result);
    },
  });
}
