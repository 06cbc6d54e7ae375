import { resetPhone } from './fakes';
import { isAndroid } from './fakes/storage';
import { answerNavigation, commands, emit, nativeProps } from './fakes/webView';

import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';

import { WebView } from '@/adapters/WebView';
import type { WebViewHandle } from '@/core/webView';

const ref = createRef<WebViewHandle>();
const handlers = { onMessage: jest.fn(), onProcessGone: jest.fn() };

beforeEach(() => {
  resetPhone();
  render(<WebView ref={ref} html="<p>" label="Document" background="#141414" {...handlers} />);
});

test('messages and scripts pass unchanged', async () => {
  ref.current!.postMessage('to the page');
  ref.current!.injectJavaScript('script');
  await emit('onMessage', { data: 'from the page' });

  expect(commands.postMessage).toHaveBeenCalledWith(expect.anything(), 'to the page');
  expect(commands.injectJavaScript).toHaveBeenCalledWith(expect.anything(), 'script');
  expect(handlers.onMessage).toHaveBeenCalledWith('from the page');
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['file:///data/a.md', false],
  ['tel:555', false],
  ['intent://scan#Intent;end', false],
])('loading %s is answered %s, and opens no other app', async (url, isAllowed) => {
  await emit('onShouldStartLoadWithRequest', { url, lockIdentifier: 7 });

  expect(answerNavigation).toHaveBeenCalledWith(isAllowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('the end of its process is reported', async () => {
  await emit(isAndroid ? 'onRenderProcessGone' : 'onContentProcessDidTerminate');
  expect(handlers.onProcessGone).toHaveBeenCalledTimes(1);
});

test('the WebView does not manage the status bar', () => {
  expect(nativeProps().autoManageStatusBarEnabled).toBe(false);
});

test('the page has no origin and no access to files, and scales its own text', () => {
  const props = nativeProps();

  expect(props.newSource).toEqual({ html: '<p>' });
  expect(Object.keys(props).filter((name) => /^allow.*Access/.test(name) && props[name])).toEqual(
    [],
  );
  expect(props.textZoom).toBe(100);
  // Android casts it to a number, and crashes on "normal".
  expect(props.decelerationRate).toEqual(expect.any(Number));
});
