import type { Theme } from '@react-navigation/native';

import { palette, tones } from './tokens';
import { fonts } from './typography';

export const navigationTheme: Theme = {
  dark: false,
  colors: {
    primary: tones.primary.main,
    background: palette.page,
    card: palette.surface,
    text: palette.text,
    border: palette.divider,
    notification: tones.error.main,
  },
  fonts: { ...fonts, heavy: fonts.bold },
};
