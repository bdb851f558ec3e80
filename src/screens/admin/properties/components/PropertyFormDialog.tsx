import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createProperty, type PropertyCreate, type PropertySummary, updateProperty } from '@/api';
import { zPropertyCreate } from '@/api/zod.gen';
import { FormIntegerField, FormSelectField, FormTextField } from '@/components/forms/FormFields';
import { buildOptions } from '@/components/forms/options';
import { applyFieldErrors, useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { Row } from '@/components/ui/Stack';
import { classifyError } from '@/core/transport/requestFailure';
import { PROPERTY_TYPE_LABELS } from '@/domain/labels';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';

const BLANK_PROPERTY = {
  reference: '',
  address: '',
  postcode: '',
  buildYear: null,
  bedrooms: null,
  accessNotes: '',
};

interface PropertyFormDialogProps {
  /** The property to edit. Omit it to add one. */
  property?: PropertySummary;
  onClose: () => void;
}

export function PropertyFormDialog({ property, onClose }: PropertyFormDialogProps): ReactElement {
  const client = useApiClient();
  const { showMessage } = useSnackbar();
  const form = useZodForm(zPropertyCreate, property ?? BLANK_PROPERTY);
  const { control } = form;
  const { dirtyFields } = form.formState;

  async function saveProperty(values: PropertyCreate): Promise<void> {
    if (property) {
      // Sending only changed fields preserves another administrator's concurrent edit.
      const body = Object.fromEntries(
        Object.entries(values).filter(([name]) => name in dirtyFields),
      );
      await updateProperty({ client, path: { id: property.id }, body });
    } else {
      await createProperty({ client, body: values });
    }
  }

  const saving = useMutation({
    mutationFn: saveProperty,
    onError: (error) => applyFieldErrors(form, error),
    onSuccess() {
      showMessage(property ? 'Property saved' : 'Property added');
      onClose();
    },
  });
  const hasFieldErrors = Object.keys(classifyError(saving.error).fieldErrors).length > 0;

  return (
    <FormDialog
      title={property ? 'Edit property' : 'Add property'}
      submitLabel="Save property"
      isDirty={Object.keys(dirtyFields).length > 0}
      isBusy={saving.isPending}
      error={hasFieldErrors ? null : saving.error}
      onSubmit={form.handleSubmit((values) => saving.mutate(values))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="reference"
        label="Reference"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        autoCapitalize="words"
        autoComplete="off"
      />
      <Row gap="lg" align="flex-start">
        <FormTextField
          control={control}
          name="postcode"
          label="Postcode"
          placeholder="Optional"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          style={styles.column}
        />
        <FormSelectField
          control={control}
          name="propertyType"
          label="Property type"
          options={buildOptions(PROPERTY_TYPE_LABELS)}
          style={styles.column}
        />
      </Row>
      <Row gap="lg" align="flex-start">
        <FormIntegerField
          control={control}
          name="buildYear"
          label="Build year"
          placeholder="Optional"
          style={styles.column}
        />
        <FormIntegerField
          control={control}
          name="bedrooms"
          label="Bedrooms"
          placeholder="Optional"
          style={styles.column}
        />
      </Row>
      <FormTextField
        multiline
        control={control}
        name="accessNotes"
        label="Access notes"
        placeholder="Optional"
        hint="Shown to the surveyor on site. Never included in reports, exports or emails."
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
