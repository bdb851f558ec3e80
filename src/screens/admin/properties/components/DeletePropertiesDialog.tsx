import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
  previewPropertyDeletion,
  type PropertyDeletionPreview,
  type PropertySelection,
} from '@/api';
import { deletePropertiesMutation } from '@/api/@tanstack/react-query.gen';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { StatusBadge } from '@/components/ui/DomainBadges';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCount, formatInteger, joinDetails } from '@/domain/formatting';
import { SURVEY_TYPE_LABELS } from '@/domain/labels';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { formatPropertyCount } from '@/screens/admin/countText';

interface DeletePropertiesDialogProps {
  /** An address, or a count such as "3 properties". */
  name: string;
  selection: PropertySelection;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeletePropertiesDialog({
  name,
  selection,
  onDeleted,
  onClose,
}: DeletePropertiesDialogProps): ReactElement {
  const client = useApiClient();
  const { showMessage } = useSnackbar();

  const preview = useQuery({
    queryKey: ['propertyDeletionPreview', selection],
    queryFn: async () => (await previewPropertyDeletion({ client, body: selection })).data,
    staleTime: 'static',
    gcTime: 0,
  });
  const propertyCount = preview.data?.propertyCount ?? 0;
  const deletion = useMutation({
    ...deletePropertiesMutation(),
    onSuccess: ({ deletedCount }) => {
      showMessage(`${formatPropertyCount(deletedCount)} deleted`);
      onDeleted();
    },
  });

  return (
    <ConfirmDialog
      title={`Delete ${name}?`}
      message="A deleted property leaves your lists and figures. It keeps its reference and history, and you can restore it from the Deleted filter."
      confirmLabel={
        propertyCount > 1 ? `Delete ${formatInteger(propertyCount)} properties` : 'Delete property'
      }
      tone="error"
      disabled={!preview.isSuccess}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate({ client, body: selection })}
      onClose={onClose}
    >
      <QueryView query={preview} skeleton={<Skeleton />}>
        {(data) => <OpenSurveyList {...data} />}
      </QueryView>
    </ConfirmDialog>
  );
}

function OpenSurveyList({
  propertyCount,
  openSurveyCount,
  openSurveys,
}: PropertyDeletionPreview): ReactElement {
  if (openSurveyCount === 0) {
    return <Text tone="neutral">No open surveys are affected.</Text>;
  }
  const unlistedCount = openSurveyCount - openSurveys.length;

  return (
    <Stack>
      <Notice tone="warning">{`${formatCount(openSurveyCount, 'open survey')} will be cancelled.`}</Notice>
      {openSurveys.map((survey) => (
        <Row key={survey.id}>
          <Stack flex={1} gap="none">
            <Text weight="medium">{SURVEY_TYPE_LABELS[survey.type]}</Text>
            <Text tone="neutral">
              {joinDetails(propertyCount > 1 && survey.address, survey.surveyorName)}
            </Text>
          </Stack>
          <StatusBadge status={survey.status} />
        </Row>
      ))}
      {unlistedCount > 0 && (
        <Text tone="neutral">{`and ${formatInteger(unlistedCount)} more`}</Text>
      )}
    </Stack>
  );
}
