import { render, screen } from '@testing-library/react-native';

import { pressButton } from '@test/screens/pressButton';

import { DateField } from './DateField';

async function openCalendar(value: string) {
  const onChange = jest.fn();
  render(<DateField label="Due date" value={value} onChange={onChange} />);
  await pressButton('Open calendar');
  return onChange;
}

it('marks the current value in the calendar', async () => {
  await openCalendar('2027-01-15');

  expect(
    screen.getByRole('button', { name: 'Friday 15 January 2027, selected' }),
  ).toBeOnTheScreen();
});

it('selects a day of the next month', async () => {
  const onChange = await openCalendar('2028-01-31');

  await pressButton('Next month');
  await pressButton('Tuesday 29 February 2028');

  expect(onChange).toHaveBeenCalledWith('2028-02-29');
});

it('shows the last day of a month that spans six weeks', async () => {
  await openCalendar('2027-05-01');

  expect(screen.getByRole('button', { name: 'Monday 31 May 2027' })).toBeOnTheScreen();
});
