import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { palette, type Tone, tones } from '@/theme/tokens';
import {
  fonts,
  type FontWeight,
  tabularFigures,
  type TextVariant,
  typeScale,
} from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  /** `neutral` is secondary text. */
  tone?: Tone | 'inverse';
  align?: 'left' | 'center' | 'right';
}

function getTextColor(tone: TextProps['tone']): string {
  if (tone === undefined) {
    return palette.text;
  }
  return tone === 'inverse' ? palette.inverseText : tones[tone].main;
}

export function Text({
  variant = 'body',
  weight,
  tone,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      {...textProps}
      style={[
        typeScale[variant],
        tabularFigures,
        weight && fonts[weight],
        { color: getTextColor(tone), textAlign: align },
        style,
      ]}
    />
  );
}
