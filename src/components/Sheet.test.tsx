import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { Portal } from 'react-native-paper';

import { MessageHost } from './MessageHost';
import { ModalBackground } from './ModalBackground';
import { Sheet } from './Sheet';
import { Text } from './Text';

import '@/i18n';
import { askConfirmation, dismissConfirmation } from '@/store/confirmation';
import { hideToast, showToast } from '@/store/toast';

function Layers({ onCloseSheet }: { onCloseSheet?(): void }) {
  return (
    <>
      <ModalBackground coveredBy="dialog">
        <Portal.Host>
          <ModalBackground coveredBy="sheet">
            <Text>Screen</Text>
            {onCloseSheet && (
              <Sheet title="Sheet" onClose={onCloseSheet}>
                <Text>Option</Text>
              </Sheet>
            )}
          </ModalBackground>
        </Portal.Host>
      </ModalBackground>
      <MessageHost />
    </>
  );
}

function openDialog(): void {
  act(() => void askConfirmation({ title: 'Dialog', confirmLabel: 'Yes' }));
}

afterEach(() => {
  act(dismissConfirmation);
  act(hideToast);
});

test('a sheet hides the screen from screen readers until it closes', () => {
  render(<Layers onCloseSheet={jest.fn()} />);
  expect(screen.queryByText('Screen')).toBeNull();
  expect(screen.getByText('Option')).toBeOnTheScreen();

  screen.rerender(<Layers />);

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

test('a dialog hides the sheet under it from screen readers', () => {
  render(<Layers onCloseSheet={jest.fn()} />);

  openDialog();

  expect(screen.queryByText('Option')).toBeNull();
  expect(screen.getByText('Dialog')).toBeOnTheScreen();
});

test('back closes a dialog before the sheet under it, also after the sheet renders again', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onCloseSheet = jest.fn();
  render(<Layers onCloseSheet={jest.fn()} />);
  openDialog();
  screen.rerender(<Layers onCloseSheet={onCloseSheet} />);

  // Android calls the newest listener first.
  const handleBack = addListener.mock.lastCall![1] as () => boolean;
  act(() => void handleBack());

  expect(screen.queryByText('Dialog')).toBeNull();
  expect(onCloseSheet).not.toHaveBeenCalled();
});

test('VoiceOver reads a toast', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  render(<Layers />);

  act(() => showToast('Copied'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
});
