import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectField } from '@/components/forms/SelectField';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import type { MappingControls } from '../hooks/useImportPreview';
import type { ImportField, ImportReport } from '../importFormat';
import { ColumnSelects } from './ColumnSelects';

interface MappingCardProps {
  fields: ImportField[];
  report: ImportReport;
  mapping: MappingControls;
  isUpdating: boolean;
  disabled: boolean;
  /** The import's own options. */
  children: ReactNode;
}

export function MappingCard({
  fields,
  report,
  mapping,
  isUpdating,
  disabled,
  children,
}: MappingCardProps): ReactElement {
  const { isPhone, isWide } = useBreakpoints();
  const sheetName = mapping.sheetName ?? report.sheetName;
  const fieldStyle = [styles.field, isWide && styles.wideField, isPhone && styles.phoneField];

  return (
    <Card
      title="Columns"
      trailing={
        isUpdating ? 'Updating the preview…' : `Header found on line ${report.headerLineNumber}`
      }
    >
      {report.sheetNames.length > 1 && (
        <SelectField
          label="Sheet"
          options={report.sheetNames.map((name) => ({ value: name, label: name }))}
          value={sheetName}
          disabled={disabled}
          onChange={mapping.selectSheet}
        />
      )}
      <Row wrap gap="lg" align="flex-start">
        {fields.map((field) => (
          <View key={field.name} style={fieldStyle}>
            <ColumnSelects
              field={field}
              columnNames={report.columnNames}
              selectedNames={
                mapping.columnMapping[field.name] ?? report.columnMapping[field.name] ?? []
              }
              disabled={disabled || sheetName !== report.sheetName}
              onChange={(columnNames) => mapping.selectColumns(field.name, columnNames)}
            />
          </View>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: '40%' },
  wideField: { flexBasis: '21%' },
  phoneField: { flexBasis: '100%' },
});
