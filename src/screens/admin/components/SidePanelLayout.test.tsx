import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { DateField } from '@/components/forms/DateField';

import { SidePanelLayout } from './SidePanelLayout';

function resizeWindow(width: number, height: number) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width, height } }));
}

it('keeps a dialog open when a tablet rotates', async () => {
  resizeWindow(800, 1280);
  render(
    <SidePanelLayout panel={null}>
      <DateField label="Due date" value="2027-01-15" onChange={jest.fn()} />
    </SidePanelLayout>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Open calendar' }));

  resizeWindow(1280, 800);

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});
