import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './Stack';

const MIN_COLUMN_WIDTH = 120;

/** Gives each child an equal width, and stacks them when the text is large. */
export function EqualColumns({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };

  return (
    <Row wrap align="flex-start">
      {Children.map(children, (child) => child && <View style={style}>{child}</View>)}
    </Row>
  );
}
