import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { Row } from './Stack';
import { Text } from './Text';

const SIZES = {
  regular: { markSize: 30, variant: 'pageTitle' },
  large: { markSize: 48, variant: 'figure' },
} as const;

export function Logo({ size = 'regular' }: { size?: keyof typeof SIZES }): ReactElement {
  const { markSize, variant } = SIZES[size];
  return (
    <Row gap="md">
      <Image
        source={require('../../../assets/mark.svg')}
        accessibilityLabel=""
        style={{ width: markSize, height: markSize }}
      />
      <Text variant={variant}>Gable</Text>
    </Row>
  );
}
