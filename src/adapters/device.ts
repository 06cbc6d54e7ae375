import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { openURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, BackHandler, Platform } from 'react-native';

import type { Device, Weekday } from '@/core/device';

import { fetchImage } from './fetchImage';

const MONDAY = 1;

// On Android, only these need no VIBRATE permission and exist on every version.
const HAPTICS =
  Platform.OS === 'android'
    ? {
        select: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
        hold: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press),
      }
    : { select: Haptics.selectionAsync, hold: () => Haptics.impactAsync() };

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',

  firstWeekday() {
    // The system counts from Sunday as 1.
    const day = getCalendars()[0].firstWeekday;
    return day ? ((day - 1) as Weekday) : MONDAY;
  },

  async copyText(text) {
    await setStringAsync(text);
  },

  async openLink(url) {
    // Android finds no app for a scheme in capitals.
    const link = url.replace(/^[a-z]+:/i, (scheme) => scheme.toLowerCase());
    await (link.startsWith('mailto:') ? openURL(link) : openBrowserAsync(link));
  },

  fetchImage,

  haptic: (kind) => void HAPTICS[kind](),

  applyTheme(theme, background) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    void setBackgroundColorAsync(background);
  },

  interceptBack(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  },

  watchUncaughtErrors(onError) {
    const systemHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
      onError(error, isFatal);
      // In a release, React Native would log the message, which can hold a URI, and then quit.
      if (__DEV__) systemHandler(error, false);
    });
    return () => ErrorUtils.setGlobalHandler(systemHandler);
  },

  hideSplash: SplashScreen.hide,
};
