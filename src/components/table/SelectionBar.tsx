import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Link } from '@/components/ui/Link';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatInteger } from '@/domain/formatting';
import { useControlSize } from '@/hooks/useControlSize';
import { palette, space } from '@/theme/tokens';

import type { Selection } from './useSelection';

interface SelectionBarProps {
  selection: Selection;
  totalCount: number;
  actions: ReactNode;
}

/** Always rendered, so the rows do not move when the first one is selected. */
export function SelectionBar({ selection, totalCount, actions }: SelectionBarProps): ReactElement {
  const { height } = useControlSize();
  const selectedCount = selection.isAllSelected ? totalCount : selection.ids.length;
  return (
    <Row wrap justify="space-between" style={styles.bar}>
      <Row wrap gap="lg" style={[styles.group, { minHeight: height }]}>
        <Text weight="medium" tone={selectedCount === 0 ? 'neutral' : undefined} aria-live="polite">
          {selectedCount === 0 ? 'None selected' : `${formatInteger(selectedCount)} selected`}
        </Text>
        {selectedCount < totalCount && (
          <Link
            role="button"
            label={`Select all ${formatInteger(totalCount)}`}
            onPress={selection.selectAll}
          />
        )}
        {selectedCount > 0 && (
          <Link role="button" label="Clear selection" onPress={selection.clearSelection} />
        )}
      </Row>
      {selectedCount > 0 && (
        <Row wrap style={styles.group}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  group: { flexShrink: 1, alignContent: 'center' },
});
