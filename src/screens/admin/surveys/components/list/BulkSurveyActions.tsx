import { type ReactElement, useState } from 'react';

import type { StrictSurveyFilter } from '@/api';
import type { Selection } from '@/components/table/useSelection';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/formatting';

import type { SurveyChangeProps } from '../../hooks/useSurveyChange';
import { CancelSurveysDialog } from '../changes/CancelSurveysDialog';
import { ReassignSurveysDialog } from '../changes/ReassignSurveysDialog';
import { RescheduleSurveysDialog } from '../changes/RescheduleSurveysDialog';

interface BulkSurveyActionsProps {
  selection: Selection;
  filters: StrictSurveyFilter;
  totalCount: number;
}

export function BulkSurveyActions({
  selection: { isAllSelected, ids, clearSelection },
  filters,
  totalCount,
}: BulkSurveyActionsProps): ReactElement {
  const [openDialog, setOpenDialog] = useState<'reassign' | 'reschedule' | 'cancel' | null>(null);
  const dialogProps: SurveyChangeProps = {
    selection: isAllSelected ? { filter: filters } : { ids },
    subject: formatCount(isAllSelected ? totalCount : ids.length, 'survey'),
    onChanged: clearSelection,
    onClose: () => setOpenDialog(null),
  };

  return (
    <>
      <Button
        label="Reassign"
        icon="account-switch"
        variant="outlined"
        onPress={() => setOpenDialog('reassign')}
      />
      <Button
        label="Reschedule"
        icon="calendar-edit"
        variant="outlined"
        onPress={() => setOpenDialog('reschedule')}
      />
      <Button
        label="Cancel selected"
        accessibilityLabel="Cancel selected surveys"
        icon="cancel"
        variant="outlined"
        tone="error"
        onPress={() => setOpenDialog('cancel')}
      />
      {openDialog === 'reassign' && <ReassignSurveysDialog {...dialogProps} />}
      {openDialog === 'reschedule' && <RescheduleSurveysDialog {...dialogProps} />}
      {openDialog === 'cancel' && <CancelSurveysDialog {...dialogProps} />}
    </>
  );
}
