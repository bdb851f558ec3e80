import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { palette, radii } from '@/theme/tokens';

import { Card } from './Card';
import { Row, Stack } from './Stack';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 14 }: SkeletonProps): ReactElement {
  return <View style={[styles.block, { width, height }]} />;
}

const LOADING_PROPS = { accessible: true, role: 'progressbar', 'aria-label': 'Loading' } as const;

export function CardsSkeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  return (
    <Stack {...LOADING_PROPS}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Skeleton width="55%" height={18} />
          <Skeleton width="75%" />
          <Row>
            <Skeleton width={72} height={24} />
            <Skeleton width={88} height={24} />
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

export function RowsSkeleton({ rowCount = 8 }: { rowCount?: number }): ReactElement {
  return (
    <Card>
      <Stack {...LOADING_PROPS} gap="none">
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} justify="space-between" style={styles.row}>
            <Skeleton width="36%" />
            <Skeleton width="22%" />
            <Skeleton width="14%" />
            <Skeleton width="14%" />
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.badge, backgroundColor: palette.track, opacity: 0.6 },
  row: { height: 48 },
});
