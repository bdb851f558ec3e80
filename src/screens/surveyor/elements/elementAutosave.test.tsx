import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@test/screens/pressButton';
import { enterText, renderCaptureScreen } from '@test/screens/renderCaptureScreen';

const mockOnRowRender = jest.fn();

jest.mock('../records/components/AccordionRow', () => {
  const { Profiler } = jest.requireActual('react');
  const { AccordionRow } = jest.requireActual('../records/components/AccordionRow');
  return {
    AccordionRow: (props: { title: string }) => (
      <Profiler id={props.title} onRender={mockOnRowRender}>
        <AccordionRow {...props} />
      </Profiler>
    ),
  };
});

function renderGradedKitchen() {
  return renderCaptureScreen('ElementList', {
    arrange({ server, surveyId }) {
      server.addRecord(surveyId, 'element_finding', { element: 'kitchen', remainingLifeYears: 20 });
      server.addRecord(surveyId, 'element_finding', { element: 'chimney' });
      return { elementKey: 'kitchen' };
    },
  });
}

type RenderedScreen = Awaited<ReturnType<typeof renderGradedKitchen>>;

const blurField = (label: string) => fireEvent(screen.getByLabelText(label), 'blur');

it('re-renders only its own row for a keystroke and the save that follows', async () => {
  await renderGradedKitchen();
  mockOnRowRender.mockClear();

  await enterText('Notes', 'W');
  blurField('Notes');
  await screen.findByText('Pending');

  expect(new Set(mockOnRowRender.mock.calls.map(([id]) => id))).toEqual(new Set(['Kitchen']));
});

it.each<[string, (rendered: RenderedScreen) => void]>([
  ['field', () => blurField('Notes')],
  ['row', () => fireEvent.press(screen.getByRole('button', { name: 'Next element' }))],
  ['screen', ({ navigation }) => navigation.goBack()],
  ['app', ({ dependencies }) => dependencies.setLifecycleState('background')],
])('saves typed text without delay on leaving the %s', async (_scope, leaveScope) => {
  const rendered = await renderGradedKitchen();
  await enterText('Notes', 'Worktop split');

  await act(async () => {
    leaveScope(rendered);
    await jest.advanceTimersByTimeAsync(0);
  });

  expect((await rendered.readSurvey()).elementFindings[0]!.notes).toBe('Worktop split');
});

it('refuses a remaining life of 61 and keeps the last valid value', async () => {
  const { expectStored } = await renderGradedKitchen();

  await enterText('Remaining life', '61');
  blurField('Remaining life');

  await screen.findByText(/^Not saved/);
  expect(screen.getByText('Enter a whole number from 0 to 60.')).toBeVisible();
  await expectStored({ elementFindings: [{ remainingLifeYears: 20 }, {}] });
});

it('restores the value at focus when a saved 6 becomes 61', async () => {
  const { expectStored } = await renderGradedKitchen();
  fireEvent(screen.getByLabelText('Remaining life'), 'focus');
  await enterText('Remaining life', '6');
  await expectStored({ elementFindings: [{ remainingLifeYears: 6 }, {}] });

  await enterText('Remaining life', '61');

  await expectStored({ elementFindings: [{ remainingLifeYears: 20, renewalYear: null }, {}] });
});

it('keeps an invalid value while its row is closed', async () => {
  await renderGradedKitchen();
  await enterText('Remaining life', '61');

  await pressButton('Next element');
  await pressButton(/A value needs correcting/);

  expect(screen.getByLabelText('Remaining life')).toHaveDisplayValue('61');
});

it('asks before Back discards an invalid value', async () => {
  const { expectRoute } = await renderGradedKitchen();
  await enterText('Remaining life', '61');

  await pressButton('Back');
  await pressButton('Discard');

  await expectRoute('MySurveys');
});

it('shows a failed local save, and keeps the input for Retry', async () => {
  const { setDatabaseWritable, expectStored } = await renderGradedKitchen();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await setDatabaseWritable(false);

  await enterText('Notes', 'Worktop split');
  blurField('Notes');

  expect(await screen.findByText(/Could not save on this phone/)).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Worktop split');
  await setDatabaseWritable(true);
  await pressButton('Retry');
  await expectStored({ elementFindings: [{ notes: 'Worktop split' }, {}] });
});
