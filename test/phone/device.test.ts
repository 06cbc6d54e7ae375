import { native, resetPhone } from './fakes';
import { bytesOf, isAndroid } from './fakes/storage';

import { Appearance, BackHandler, Linking } from 'react-native';

import { crypto } from '@/adapters/crypto';
import { device } from '@/adapters/device';

beforeEach(resetPhone);

test('a hash is the SHA-256 of just the bytes in view, in hex', async () => {
  expect(await crypto.sha256(bytesOf('-abc-').subarray(1, 4))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test.each([
  ['Sunday', 1, 0],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
  ['Monday when the system does not say', null, 1],
])('the week starts on %s', (_, firstWeekday, day) => {
  native.ExpoLocalization.getCalendars.mockReturnValueOnce([{ firstWeekday }]);
  expect(device.firstWeekday()).toBe(day);
});

test('a web link opens in the browser, and a mail link in the mail app', async () => {
  await device.openLink('HTTPS://example.com/Path');
  await device.openLink('MailTo:team@example.com');

  expect(native.ExpoWebBrowser.openBrowserAsync.mock.calls).toEqual([
    ['https://example.com/Path', expect.anything()],
  ]);
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['mailto:team@example.com']]);
});

test('text is copied as it is', async () => {
  await device.copyText('  a\tb\n');
  expect(native.ExpoClipboard.setStringAsync).toHaveBeenCalledWith('  a\tb\n', {});
});

test('haptics need no VIBRATE permission, and exist on every Android', () => {
  const { performHapticsAsync, selectionAsync, impactAsync } = native.ExpoHaptics;
  device.haptic('select');
  device.haptic('hold');

  expect(performHapticsAsync.mock.calls.flat()).toEqual(
    isAndroid ? ['clock-tick', 'long-press'] : [],
  );
  expect(selectionAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  expect(impactAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('the System theme gives the choice back to the system', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  device.applyTheme('dark', '#141414');
  device.applyTheme('system', '#F2F2F7');

  expect(setColorScheme.mock.calls.flat()).toEqual(['dark', 'unspecified']);
  expect(native.ExpoSystemUI.setBackgroundColorAsync).toHaveBeenCalledTimes(2);
});

test('an intercepted back press goes no further', () => {
  const remove = jest.fn();
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const onBack = jest.fn();
  const release = device.interceptBack(onBack);

  expect((listen.mock.lastCall![1] as () => boolean)()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
  release();
  expect(remove).toHaveBeenCalled();
});

test('a fatal error is reported, and does not end the process', () => {
  const stock = ErrorUtils.getGlobalHandler();
  const [systemHandler, onError] = [jest.fn(), jest.fn()];
  const error = new Error('Unexpected');
  ErrorUtils.setGlobalHandler(systemHandler);

  const stop = device.watchUncaughtErrors(onError);
  ErrorUtils.getGlobalHandler()(error, true);
  stop();

  expect(onError).toHaveBeenCalledWith(error, true);
  expect(systemHandler).toHaveBeenCalledWith(error, false);
  expect(ErrorUtils.getGlobalHandler()).toBe(systemHandler);
  ErrorUtils.setGlobalHandler(stock);
});
