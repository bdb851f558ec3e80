import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';

/** A table cell's text above a line of secondary text. */
export function CaptionedText({
  caption,
  ...textProps
}: TextProps & { caption: string }): ReactElement {
  return (
    <View>
      <Text {...textProps} />
      {caption !== '' && (
        <Text variant="caption" tone="neutral">
          {caption}
        </Text>
      )}
    </View>
  );
}
