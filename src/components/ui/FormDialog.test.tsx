import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { FormDialog } from './FormDialog';

function renderDialog(props) {
  const handlers = { onSubmit: jest.fn(), onClose: jest.fn() };
  render(<FormDialog title="Add property" submitLabel="Save" {...handlers} {...props} />);
  return handlers;
}

describe('FormDialog', () => {
  it('closes at once when nothing was entered', () => {
    const { onClose } = renderDialog({ isDirty: false });

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('asks before it discards input', () => {
    const { onClose } = renderDialog({ isDirty: true });

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes once discarding is confirmed', () => {
    const { onClose } = renderDialog({ isDirty: true });

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("closes on VoiceOver's escape gesture", () => {
    const { onClose } = renderDialog({ isDirty: false });

    fireEvent(screen.getByText('Add property'), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('dismisses a keyboard that is already open', () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    renderDialog({});

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('ignores a second submit while it is busy', () => {
    const { onSubmit } = renderDialog({ isBusy: true });

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onSubmit).not.toHaveBeenCalled();
  });
});
