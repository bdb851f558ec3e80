import { type ReactElement, use, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { ScrollToTopContext } from '@/components/layout/AdminPage';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatInteger } from '@/domain/formatting';
import { space } from '@/theme/tokens';

import type { Paging } from './columns';

export function Pagination({
  page,
  pageSize,
  onPageChange,
  totalCount,
}: Paging & { totalCount: number }): ReactElement {
  const scrollToTop = use(ScrollToTopContext);
  const pageCount = Math.max(1, Math.ceil(totalCount / pageSize));
  const firstRowNumber = Math.min((page - 1) * pageSize + 1, totalCount);
  const lastRowNumber = Math.min(page * pageSize, totalCount);

  // A saved link or a deletion can leave `page` past the end.
  useEffect(() => {
    if (page > pageCount) {
      onPageChange(pageCount);
    }
  }, [page, pageCount, onPageChange]);

  function openPage(pageNumber: number): void {
    onPageChange(pageNumber);
    scrollToTop?.();
  }

  return (
    <Row gap="none" style={styles.footer}>
      <Text tone="neutral" aria-live="polite" style={styles.range}>
        {`${formatInteger(firstRowNumber)} to ${formatInteger(lastRowNumber)} of ${formatInteger(totalCount)}`}
      </Text>
      <IconButton
        icon="chevron-left"
        label="Previous page"
        disabled={page <= 1}
        onPress={() => openPage(page - 1)}
      />
      <IconButton
        icon="chevron-right"
        label="Next page"
        disabled={page >= pageCount}
        onPress={() => openPage(page + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { padding: space.sm, paddingLeft: space.lg },
  range: { flex: 1 },
});
