import type { ReactElement } from 'react';

import type { PropertyImportReport } from '@/api';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/StateViews';
import { formatInteger, joinDetails } from '@/domain/formatting';
import { formatPropertyCount } from '@/screens/admin/countText';
import { RowMessageTables } from '@/screens/admin/imports/components/RowMessageTables';
import { PROPERTY_FORMAT } from '@/screens/admin/imports/importFormat';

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
            `${formatPropertyCount(report.createdCount)} added`,
            report.updatedCount > 0 && `${formatInteger(report.updatedCount)} updated`,
          )}
          action={{ label: 'View properties', onPress: onOpenProperties }}
        />
      </Card>
      <RowMessageTables isImported format={PROPERTY_FORMAT} report={report} />
    </>
  );
}
