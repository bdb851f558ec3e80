import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createProperty, type PropertyCreate, type PropertySummary, updateProperty } from '@/api';
import { zPropertyCreate } from '@/api/zod.gen';
import { FormIntegerField, FormSelectField, FormTextField } from '@/components/forms/FormFields';
import { buildOptions } from '@/components/forms/options';
import { useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { Row } from '@/components/ui/Stack';
import { PROPERTY_TYPE_LABELS } from '@/domain/labels';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useFormSubmission } from '@/screens/admin/hooks/useFormSubmission';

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

  const submission = useFormSubmission(form, {
    sendValues: saveProperty,
    onSuccess: () => {
      showMessage(property ? 'Property saved' : 'Property added');
      onClose();
    },
  });

  return (
    <FormDialog
      {...submission}
      title={property ? 'Edit property' : 'Add property'}
      submitLabel="Save property"
      onClose={onClose}
    >
      <FormTextField
        autoFocus={!property}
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
