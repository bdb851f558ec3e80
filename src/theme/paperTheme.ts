import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { palette, radii, tones } from './tokens';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radii.control,
  fonts: configureFonts({ config: { ...fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: tones.primary.main,
    primaryContainer: tones.primary.tint,
    onPrimaryContainer: tones.primary.main,
    secondary: palette.mutedText,
    secondaryContainer: tones.primary.tint,
    onSecondaryContainer: tones.primary.main,
    error: tones.error.main,
    background: palette.page,
    onBackground: palette.text,
    surface: palette.surface,
    onSurface: palette.text,
    surfaceVariant: tones.neutral.tint,
    onSurfaceVariant: palette.secondaryText,
    inverseSurface: palette.text,
    inverseOnSurface: palette.inverseText,
    inversePrimary: tones.primary.tint,
    outline: palette.outline,
    outlineVariant: palette.track,
    backdrop: palette.backdrop,
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surface,
      level5: palette.surface,
    },
  },
};
