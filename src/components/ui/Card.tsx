import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, radii, shadows, space } from '@/theme/tokens';

import { SectionHeading, type SectionHeadingProps } from './SectionHeading';

export const cardSurface: ViewStyle = {
  backgroundColor: palette.surface,
  borderRadius: radii.card,
  boxShadow: shadows.card,
};

interface CardProps extends Partial<SectionHeadingProps> {
  /** Removes the padding around `children`, for rows and tables that reach the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  isFlush = false,
  style,
  children,
  ...headingProps
}: CardProps): ReactElement {
  return (
    <View style={[cardSurface, isFlush ? styles.flush : styles.padded, style]}>
      {title !== undefined && (
        <View style={isFlush && styles.flushHeading}>
          <SectionHeading title={title} {...headingProps} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  flushHeading: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
