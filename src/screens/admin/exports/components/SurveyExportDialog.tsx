import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ExportSurveysData } from '@/api';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { classifyError } from '@/core/transport/requestFailure';
import { space, tones } from '@/theme/tokens';

import { type CsvExportName, useCsvExport } from '../hooks/useCsvExport';

interface ExportOption {
  name: CsvExportName;
  title: string;
  subtitle: string;
  icon: IconName;
}

function listExportOptions(hasStatusFilter: boolean): ExportOption[] {
  const repairsSubtitle = hasStatusFilter
    ? 'One row for each priced line'
    : 'One row for each priced line, from approved surveys only';
  return [
    {
      name: 'surveys',
      title: 'Surveys',
      subtitle: 'One row for each survey',
      icon: 'clipboard-text-outline',
    },
    { name: 'repairs', title: 'Repairs', subtitle: repairsSubtitle, icon: 'hammer-wrench' },
    {
      name: 'elements',
      title: 'Elements',
      subtitle: 'One row for each element surveyed',
      icon: 'home-search-outline',
    },
    {
      name: 'damp',
      title: 'Damp and mould',
      subtitle: 'One row for each room',
      icon: 'water-outline',
    },
    {
      name: 'hazards',
      title: 'Hazards',
      subtitle: 'One row for each hazard',
      icon: 'alert-outline',
    },
  ];
}

interface SurveyExportDialogProps {
  filter: ExportSurveysData['query'];
  onClose: () => void;
}

export function SurveyExportDialog({ filter, onClose }: SurveyExportDialogProps): ReactElement {
  const { mutate, isPending, variables: requestedName, error } = useCsvExport(filter);

  return (
    <Dialog
      title="Export CSV"
      subtitle="Each file covers the surveys that match your filters."
      onClose={onClose}
      actions={<Button label="Close" variant="text" onPress={onClose} />}
    >
      {error && <Notice tone="error">{classifyError(error).message}</Notice>}
      <Stack gap="none" style={styles.options}>
        {listExportOptions(Boolean(filter?.status?.length)).map(({ name, ...rowProps }) => (
          <ListRow
            key={name}
            {...rowProps}
            hasChevron={false}
            trailing={
              isPending && name === requestedName ? (
                <ActivityIndicator aria-label="Exporting" color={tones.primary.main} />
              ) : (
                <Icon name="download" size={20} color={tones.primary.main} />
              )
            }
            onPress={isPending ? undefined : () => mutate(name, { onSuccess: onClose })}
          />
        ))}
      </Stack>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -space.lg },
});
