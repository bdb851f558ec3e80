import { createElementDraftSchema } from '@/domain/captureForms';
import { buildRemainingLifeEdit } from '@/domain/elementLife';

import { AUTOSAVE_DELAY_MS, createAutosave } from './autosave';

jest.useFakeTimers();

function setUpAutosave() {
  const saveChanges = jest.fn(async (_rowKey: string, _changes: object) => {});
  return { saveChanges, autosave: createAutosave(createElementDraftSchema(2030), saveChanges) };
}

it('saves only the edited field, once, after typing pauses', async () => {
  const { autosave, saveChanges } = setUpAutosave();

  autosave.queueEdit('kitchen', { remainingLifeYears: '1' });
  autosave.queueEdit('kitchen', { remainingLifeYears: '12' });
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  expect(saveChanges.mock.calls).toStrictEqual([['kitchen', { remainingLifeYears: 12 }]]);
});

it('does not save the valid prefix of an invalid value, or the year derived from it', async () => {
  const { autosave, saveChanges } = setUpAutosave();

  autosave.queueEdit('kitchen', buildRemainingLifeEdit('6', 2030));
  autosave.queueEdit('kitchen', buildRemainingLifeEdit('61', 2030));

  expect(await autosave.flushDrafts()).toBe(false);
  expect(saveChanges).not.toHaveBeenCalled();
});

it('prefers a corrected value to its rollback', async () => {
  const { autosave, saveChanges } = setUpAutosave();
  const rollbackValues = { remainingLifeYears: '20' };

  autosave.queueEdit('kitchen', { remainingLifeYears: '61' }, rollbackValues);
  autosave.queueEdit('kitchen', { remainingLifeYears: '16' }, rollbackValues);
  await autosave.flushDrafts();

  expect(saveChanges.mock.calls).toStrictEqual([['kitchen', { remainingLifeYears: 16 }]]);
});

it('saves text that was typed during a write', async () => {
  const { autosave, saveChanges } = setUpAutosave();
  saveChanges.mockImplementationOnce(async () =>
    autosave.queueEdit('kitchen', { notes: 'Worn out' }),
  );
  autosave.queueEdit('kitchen', { notes: 'Worn' });

  await jest.runAllTimersAsync();

  expect(saveChanges).toHaveBeenLastCalledWith('kitchen', { notes: 'Worn out' });
});

it('keeps the draft of a row that failed, and saves the other rows', async () => {
  const { autosave, saveChanges } = setUpAutosave();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  saveChanges.mockRejectedValueOnce(new Error('database or disk is full'));
  autosave.queueEdit('kitchen', { grade: 3 });
  autosave.queueEdit('chimney', { grade: 1 });

  await autosave.flushDrafts();

  expect(autosave.store.getState()).toEqual({
    status: 'failed',
    drafts: { kitchen: { grade: 3 } },
  });
});
