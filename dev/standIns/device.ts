import { device as realDevice } from '@/adapters/device';
import type { Device, Weekday } from '@/core/device';

import { interceptBack } from './backButton';

export const openedLinks: string[] = [];
export const copiedTexts: string[] = [];
export const requestedImages: string[] = [];
export const servedImages = new Map<string, string | null>();

/** The real device wherever a browser can play it, keeping a record of what it was asked. */
export const device: Device = {
  ...realDevice,

  firstWeekday() {
    const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(
      navigator.language,
    );
    return ((locale.getWeekInfo?.().firstDay ?? 1) % 7) as Weekday;
  },

  copyText(text) {
    copiedTexts.push(text);
    return realDevice.copyText(text);
  },

  openLink(url) {
    openedLinks.push(url);
    return realDevice.openLink(url);
  },

  async fetchImage(url) {
    requestedImages.push(url);
    const served = servedImages.get(url);
    if (served === null) throw new Error('The image is not there.');
    return served ?? realDevice.fetchImage(url);
  },

  haptic() {},

  applyTheme(theme, background) {
    const { style } = document.documentElement;
    style.background = background;
    style.colorScheme = theme === 'system' ? '' : theme;
    localStorage.setItem('dev:ground', style.cssText);
  },

  interceptBack,

  watchUncaughtErrors(onError) {
    // The browser's own notices, such as a ResizeObserver's, carry no error.
    const report = ({ error }: ErrorEvent): void => error && onError(error, true);
    window.addEventListener('error', report);
    return () => window.removeEventListener('error', report);
  },
};
