import { type ReactElement, type ReactNode, useState } from 'react';

import type { PagePropertySummary, PropertySelection, PropertySelectionFilter } from '@/api';
import { DataTable } from '@/components/table/DataTable';
import type { ListControls } from '@/components/table/useListParams';
import { useSelection } from '@/components/table/useSelection';
import { Button } from '@/components/ui/Button';
import { formatPropertyCount } from '@/screens/admin/countText';
import { AssignSurveysDialog } from '@/screens/admin/surveys/components/assignment/AssignSurveysDialog';

import { DeletePropertiesDialog } from './DeletePropertiesDialog';
import { PROPERTY_COLUMNS } from './propertyColumns';

/** A dialog keeps the selection that it opened with, which clearing the table's cannot change. */
interface BulkAction {
  kind: 'assign' | 'delete';
  selection: PropertySelection;
  propertyCount: number;
}

interface PropertyTableProps {
  page: PagePropertySummary;
  list: ListControls<PropertySelectionFilter>;
  emptyView: ReactNode;
  onOpen: (propertyId: string) => void;
}

export function PropertyTable({ page, list, emptyView, onOpen }: PropertyTableProps): ReactElement {
  const selection = useSelection(list.filters);
  const [action, setAction] = useState<BulkAction | null>(null);

  function startAction(kind: BulkAction['kind']): void {
    setAction(
      selection.isAllSelected
        ? { kind, selection: { filter: list.filters }, propertyCount: page.totalCount }
        : { kind, selection: { ids: selection.ids }, propertyCount: selection.ids.length },
    );
  }

  function finishDeletion(): void {
    selection.clearSelection();
    setAction(null);
  }

  return (
    <>
      <DataTable
        {...page}
        label="Properties"
        columns={PROPERTY_COLUMNS}
        getKey={(property) => property.id}
        getRowName={(property) => property.address}
        onRowPress={(property) => onOpen(property.id)}
        sorting={list.sorting}
        paging={list.paging}
        selection={list.filters.deleted ? undefined : selection}
        emptyView={emptyView}
        bulkActions={
          <>
            <Button
              label="Delete"
              accessibilityLabel="Delete selected"
              variant="outlined"
              tone="error"
              onPress={() => startAction('delete')}
            />
            <Button
              label="Assign surveys"
              icon="clipboard-plus"
              onPress={() => startAction('assign')}
            />
          </>
        }
      />
      {action?.kind === 'assign' && (
        <AssignSurveysDialog
          selection={action.selection}
          propertyCount={action.propertyCount}
          onAssigned={selection.clearSelection}
          onClose={() => setAction(null)}
        />
      )}
      {action?.kind === 'delete' && (
        <DeletePropertiesDialog
          name={formatPropertyCount(action.propertyCount)}
          selection={action.selection}
          onDeleted={finishDeletion}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}
