import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Stack';

const MIN_FIELD_WIDTH = 120;

/** Two fields side by side, which stack when the text is large. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row wrap align="flex-start">
      <View style={style}>{children[0]}</View>
      <View style={style}>{children[1]}</View>
    </Row>
  );
}
