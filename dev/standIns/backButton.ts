// The browser's Back plays Android's back button. Escape does too, short of leaving a screen.
import { router } from 'expo-router';

import type { Device } from '@/core/device';

const BEHIND_THE_APP = 'behind the app';

const handlers: (() => void)[] = [];

export const interceptBack: Device['interceptBack'] = (onBack) => {
  handlers.push(onBack);
  return () => void handlers.splice(handlers.lastIndexOf(onBack), 1);
};

/** Sheets and dialogs listen for Escape themselves. */
const isOverlayOpen = (): boolean => document.querySelector('[role=dialog], [aria-modal]') !== null;

export function pressEscape(): void {
  for (const type of ['keydown', 'keyup']) {
    document.dispatchEvent(new KeyboardEvent(type, { key: 'Escape' }));
  }
}

function onKeyDown({ key }: KeyboardEvent): void {
  if (key === 'Escape' && !isOverlayOpen()) handlers.at(-1)?.();
}

/**
 * Left to itself, the router answers Back by restoring an old state, which no screen can refuse.
 * So the app keeps to one history entry, and a step back from it is undone and taken as a press.
 */
export function installBackButton(): void {
  const go = history.go.bind(history);

  // After a reload the two entries are there already.
  if (!history.state) {
    history.replaceState(BEHIND_THE_APP, '');
    history.pushState({}, '');
  }
  history.pushState = history.replaceState;
  history.go = () => {};

  window.addEventListener('keydown', onKeyDown, { capture: true });
  window.addEventListener('popstate', (event) => {
    event.stopImmediatePropagation();
    if (event.state === BEHIND_THE_APP) go(1);
    else if (isOverlayOpen() || handlers.length > 0) pressEscape();
    else if (router.canGoBack()) router.back();
    else go(-2);
  });
}
