import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';
import { navigationRef } from '@app/navigation/navigationRef';
import { renderWithProviders } from '@testing/renderWithProviders';

import { Sheet } from './Sheet';
import { showSuccessToast } from './toast';
import { ToastHost } from './ToastHost';

function SheetScreen({ isVisible, onClose }) {
  return (
    <>
      <Sheet title="End listing?" isVisible={isVisible} onClose={onClose} />
      <ToastHost />
    </>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("calls onClose for Android's back button", () => {
  const onClose = jest.fn();
  render(<SheetScreen isVisible onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('calls onClose when another screen opens', async () => {
  const onClose = jest.fn();
  await renderWithProviders(<SheetScreen isVisible onClose={onClose} />);

  await act(async () => navigationRef.navigate('Previous'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('dismisses the keyboard of the screen beneath it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  render(<SheetScreen isVisible />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('keeps a toast visible when the sheet that displayed it closes', async () => {
  render(<SheetScreen isVisible={false} />);
  screen.rerender(<SheetScreen isVisible />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  act(() => showSuccessToast('Listing ended'));

  screen.rerender(<SheetScreen isVisible={false} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText('End listing?')).toBeNull();
  expect(screen.getByText('Listing ended')).toBeOnTheScreen();
});
