import { deleteFormDraft, upsertFormDraft } from '@/core/database/formDraftTable';
import type { FormDraft } from '@/domain/formDrafts';
import { resolveRateSetId } from '@/services/rates/rateQueries';
import type { DeviceStorage } from '@/services/surveyor/deviceStorage';

/** Runs on each keystroke, so it refreshes no screen. Saving the record deletes its draft. */
export function saveFormDraft(
  storage: DeviceStorage,
  draft: FormDraft,
  pinnedRateSetId: string | null,
): Promise<void> {
  return storage.database.runQuery(async (connection) =>
    upsertFormDraft(connection, draft, await resolveRateSetId(connection, pinnedRateSetId)),
  );
}

export async function discardFormDraft(storage: DeviceStorage, recordId: string): Promise<void> {
  await storage.database.runQuery((connection) => deleteFormDraft(connection, recordId));
  storage.notifyChanged('draft');
}
