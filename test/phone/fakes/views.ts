// What React Native's own mocks leave out.
import { Modal, View } from 'react-native';

import { isAndroid } from './storage';

jest.mocked(View.prototype.measure).mockImplementation((done) => done(0, 0, 44, 44, 300, 40));

/** iOS presents no Modal while the share sheet, a picker or the in-app browser is open. */
export const systemModal = { isOpen: false };

Modal.prototype.componentDidMount = function () {
  this.isPresented = isAndroid || !systemModal.isOpen;
  if (this.isPresented) this.props.onShow?.();
};

// Only iOS calls `onDismiss`, and only for a Modal that it presented.
Modal.prototype.componentDidUpdate = function (previousProps) {
  const isClosing = previousProps.visible && !this.props.visible;
  if (!isAndroid && this.isPresented && isClosing) this.props.onDismiss?.();
};
