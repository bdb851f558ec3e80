import { type ReactElement, useState } from 'react';

import type { BulkAssignmentResult } from '@/api';
import { DetailRow } from '@/components/ui/DetailRow';
import { Link } from '@/components/ui/Link';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { formatPropertyCount } from '@/screens/admin/countText';

const PAGE_SIZE = 100;

export function SkippedPropertiesList({ result }: { result: BulkAssignmentResult }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { skippedCount, skippedProperties } = result;
  return (
    <>
      <Notice tone="warning" title={`${formatPropertyCount(skippedCount)} skipped.`}>
        {`${skippedCount === 1 ? 'It already has' : 'Each already has'} an open survey of this type.`}
      </Notice>
      <Stack gap="sm">
        {skippedProperties.slice(0, visibleCount).map(({ id, reference, address }) => (
          <DetailRow key={id} label={reference}>
            {address}
          </DetailRow>
        ))}
      </Stack>
      {visibleCount < skippedProperties.length && (
        <Link
          role="button"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
