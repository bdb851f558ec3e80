import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { PropertySummary } from '@/api';
import { restorePropertyMutation } from '@/api/@tanstack/react-query.gen';
import { Button } from '@/components/ui/Button';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { NewSurveyDialog } from '@/screens/admin/surveys/components/assignment/NewSurveyDialog';

import { DeletePropertiesDialog } from './DeletePropertiesDialog';
import { PropertyFormDialog } from './PropertyFormDialog';

export function PropertyActions({ property }: { property: PropertySummary }): ReactElement {
  const [openDialog, setOpenDialog] = useState<'delete' | 'edit' | 'survey' | null>(null);

  function closeDialog(): void {
    setOpenDialog(null);
  }

  if (property.deleted) {
    return <RestoreButton propertyId={property.id} />;
  }
  return (
    <>
      <Button
        label="Delete"
        variant="outlined"
        tone="error"
        onPress={() => setOpenDialog('delete')}
      />
      <Button
        label="Edit"
        accessibilityLabel="Edit property"
        icon="pencil"
        variant="outlined"
        onPress={() => setOpenDialog('edit')}
      />
      <Button label="New survey" icon="plus" onPress={() => setOpenDialog('survey')} />
      {openDialog === 'delete' && (
        <DeletePropertiesDialog
          name={property.address}
          selection={{ ids: [property.id] }}
          onDeleted={closeDialog}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'edit' && <PropertyFormDialog property={property} onClose={closeDialog} />}
      {openDialog === 'survey' && <NewSurveyDialog property={property} onClose={closeDialog} />}
    </>
  );
}

function RestoreButton({ propertyId }: { propertyId: string }): ReactElement {
  const client = useApiClient();
  const { showError, showMessage } = useSnackbar();
  const restoration = useMutation({
    ...restorePropertyMutation(),
    onError: showError,
    onSuccess: () => {
      showMessage('Property restored');
    },
  });

  return (
    <Button
      label="Restore property"
      icon="restore"
      isBusy={restoration.isPending}
      onPress={() => restoration.mutate({ client, path: { id: propertyId } })}
    />
  );
}
