import type { ReactElement } from 'react';

import type { RateItemSummary } from '@/api';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text, type TextProps } from '@/components/ui/Text';
import { formatPence } from '@/domain/formatting';
import { formatPerUnit } from '@/domain/quantities';
import { splitAtMatches } from '@/domain/rateHighlights';

function HighlightedText({
  text,
  query,
  ...textProps
}: TextProps & { text: string; query: string }): ReactElement {
  return (
    <Text {...textProps}>
      {splitAtMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} variant={textProps.variant} weight="bold">
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

interface RateItemRowProps {
  item: RateItemSummary;
  query: string;
  onSelect: (item: RateItemSummary) => void;
}

export function RateItemRow({ item, query, onSelect }: RateItemRowProps): ReactElement {
  return (
    <ListRow
      title={<HighlightedText text={item.description} query={query} numberOfLines={4} />}
      subtitle={<HighlightedText text={item.code} query={query} variant="caption" tone="neutral" />}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="label" weight="bold" tone="success">
            {formatPence(item.ratePence)}
          </Text>
          <Text variant="caption" tone="neutral">
            {formatPerUnit(item.unit)}
          </Text>
        </Stack>
      }
      hasChevron={false}
      onPress={() => onSelect(item)}
    />
  );
}
