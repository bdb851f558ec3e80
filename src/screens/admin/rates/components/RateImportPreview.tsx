import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { zImportRateSetBody } from '@/api/zod.gen';
import { FormTextField } from '@/components/forms/FormFields';
import { TextField } from '@/components/forms/TextField';
import { applyFieldErrors, useZodForm } from '@/components/forms/useZodForm';
import { AdminPage } from '@/components/layout/AdminPage';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import type { PickedFile } from '@/core/device/sharedAdapters';
import { formatCount } from '@/domain/formatting';
import { describeImportFile } from '@/domain/importFiles';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { ImportPreviewView } from '@/screens/admin/imports/components/ImportPreviewView';
import { RATE_FORMAT } from '@/screens/admin/imports/importFormat';

import { RatePreviewTable } from './RatePreviewTable';
import { useAdjustmentField } from '../hooks/useAdjustmentField';
import { useRateImport } from '../hooks/useRateImport';

const nameSchema = zImportRateSetBody.pick({ name: true });

interface RateImportPreviewProps {
  file: PickedFile;
  onPickFile: () => void;
  onDiscard: () => void;
  onImported: () => void;
}

export function RateImportPreview({
  file,
  onPickFile,
  onDiscard,
  onImported,
}: RateImportPreviewProps): ReactElement {
  const form = useZodForm(nameSchema, { name: file.name.replace(/\.\w+$/, '') });
  const { isPhone } = useBreakpoints();
  const adjustment = useAdjustmentField();
  const { preview, submission } = useRateImport(file, adjustment.appliedPercent);
  const acceptedCount = preview.query.data?.acceptedCount ?? 0;
  const canSubmit =
    acceptedCount > 0 && adjustment.isApplied && !preview.query.isFetching && !submission.isPending;

  function submitImport(shouldActivate: boolean): void {
    void form.handleSubmit(({ name }) =>
      submission.mutate(
        { name, shouldActivate },
        { onSuccess: onImported, onError: (error) => applyFieldErrors(form, error) },
      ),
    )();
  }

  return (
    <AdminPage
      title="Preview rate set"
      subtitle={describeImportFile(file.name, preview.query.data?.rejectedRows)}
      actions={
        <>
          <Button
            label="Discard"
            variant="outlined"
            disabled={submission.isPending}
            onPress={onDiscard}
          />
          <Button
            label="Save as draft"
            variant="outlined"
            disabled={!canSubmit}
            isBusy={submission.isPending && !submission.variables.shouldActivate}
            onPress={() => submitImport(false)}
          />
          <Button
            label={
              acceptedCount > 0 && !isPhone
                ? `Activate ${formatCount(acceptedCount, 'rate')}`
                : 'Activate'
            }
            icon="check"
            tone="success"
            disabled={!canSubmit}
            isBusy={submission.isPending && submission.variables.shouldActivate}
            onPress={() => submitImport(true)}
          />
        </>
      }
    >
      <ImportPreviewView
        format={RATE_FORMAT}
        preview={preview}
        isImporting={submission.isPending}
        importError={submission.error}
        onPickFile={onPickFile}
        optionFields={
          <Row wrap gap="lg" align="flex-start">
            <FormTextField
              control={form.control}
              name="name"
              label="Rate set name"
              disabled={submission.isPending}
              style={styles.field}
            />
            <TextField
              label="Contractor adjustment"
              suffix="%"
              hint="Applied to every rate. Enter −7.5 for a 7.5% discount."
              // The iOS number pads have no minus sign.
              keyboardType="numbers-and-punctuation"
              value={adjustment.text}
              onChangeText={adjustment.setText}
              error={adjustment.error}
              disabled={submission.isPending}
              style={styles.field}
            />
          </Row>
        }
        renderAcceptedRows={(report) => <RatePreviewTable report={report} />}
      />
    </AdminPage>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 240 } });
