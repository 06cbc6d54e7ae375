// What React Native's own mocks leave out.
import { Modal, View } from 'react-native';

import { isAndroid } from './storage';

jest.mocked(View.prototype.measure).mockImplementation((done) => done(0, 0, 44, 44, 300, 40));

// Only iOS says when a Modal has left the screen.
Modal.prototype.componentDidUpdate = function (before) {
  if (!isAndroid && before.visible && !this.props.visible) this.props.onDismiss?.();
};
