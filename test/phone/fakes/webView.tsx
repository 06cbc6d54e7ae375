// The native view and module beneath react-native-webview's own JavaScript.
import { act, screen } from '@testing-library/react-native';
import { Component } from 'react';
import { NativeModules } from 'react-native';

class RNCWebView extends Component {
  override render() {
    return null;
  }
}

export const commands = { postMessage: jest.fn(), injectJavaScript: jest.fn(), loadUrl: jest.fn() };
export const answerNavigation = jest.fn();

NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: answerNavigation };
jest.doMock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: RNCWebView,
  Commands: commands,
}));

/** What the one mounted WebView was given. */
export const nativeProps = () => screen.UNSAFE_getByType(RNCWebView).props;

export const emit = (event: string, nativeEvent = {}) =>
  act(async () => nativeProps()[event]({ nativeEvent }));
