import './fakes';
import { isAndroid } from './fakes/storage';
import { systemModal } from './fakes/views';

import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { dismissOverlay, OverlayHost, present } from '@/ui/overlays';
import { Popup } from '@/ui/Popup';

function presentPopup(label: string) {
  const onShow = jest.fn();
  act(() => {
    void present((overlay) => (
      <Popup overlay={overlay} label={label} onShow={onShow}>
        <Text>{label}</Text>
      </Popup>
    ));
  });
  return { onShow };
}

const advanceTime = () => act(() => jest.advanceTimersByTime(5000));

beforeEach(() => {
  jest.useFakeTimers();
  systemModal.isOpen = false;
  render(<OverlayHost />);
});

test('a popup that is shown is not presented again', () => {
  const { onShow } = presentPopup('First');
  advanceTime();

  expect(onShow).toHaveBeenCalledTimes(1);
});

test('a recreated activity does not inherit the overlay queue', () => {
  presentPopup('First');
  screen.unmount();
  render(<OverlayHost />);

  expect(screen.queryByText('First')).toBeNull();
});

if (!isAndroid) {
  test('a refused popup is shown after the system modal closes', () => {
    systemModal.isOpen = true;
    const { onShow } = presentPopup('First');
    advanceTime();
    expect(onShow).not.toHaveBeenCalled();

    systemModal.isOpen = false;
    advanceTime();
    expect(onShow).toHaveBeenCalledTimes(1);
  });

  test('dismissing a refused popup advances the queue', () => {
    systemModal.isOpen = true;
    presentPopup('First');
    presentPopup('Second');
    act(dismissOverlay);

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
}
