import type { ReactElement } from 'react';

import type { PropertyImportReport } from '@/api';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/StateViews';
import { formatCount, formatInteger, joinDetails } from '@/domain/formatting';

import { PROPERTY_FORMAT } from '../../imports/importFormat';
import { RowMessageTables } from '../../imports/RowMessageTables';

interface PropertyImportResultProps {
  report: PropertyImportReport;
  onOpenProperties: () => void;
}

export function PropertyImportResult({
  report,
  onOpenProperties,
}: PropertyImportResultProps): ReactElement {
  return (
    <>
      <Card>
        <EmptyView
          icon="check"
          tone="success"
          title={joinDetails(
            `${formatCount(report.createdCount, 'property', 'properties')} added`,
            report.updatedCount > 0 && `${formatInteger(report.updatedCount)} updated`,
          )}
          action={{ label: 'View properties', onPress: onOpenProperties }}
        />
      </Card>
      <RowMessageTables isImported format={PROPERTY_FORMAT} report={report} />
    </>
  );
}
