import { Platform, type TextStyle } from 'react-native';

const WEB_FALLBACK_FAMILIES = 'system-ui, sans-serif';

// expo-font registers each web font file as a separate family of normal weight.
function createFont(webFamily: string, weight: '400' | '500' | '700') {
  return Platform.OS === 'web'
    ? { fontFamily: `${webFamily}, ${WEB_FALLBACK_FAMILIES}`, fontWeight: '400' as const }
    : { fontFamily: Platform.OS === 'ios' ? 'System' : 'sans-serif', fontWeight: weight };
}

export const fonts = {
  regular: createFont('Roboto_400Regular', '400'),
  medium: createFont('Roboto_500Medium', '500'),
  bold: createFont('Roboto_700Bold', '700'),
};

export type FontWeight = keyof typeof fonts;

export const typeScale = {
  display: { ...fonts.bold, fontSize: 32, lineHeight: 40 },
  figure: { ...fonts.bold, fontSize: 28, lineHeight: 34 },
  pageTitle: { ...fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { ...fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { ...fonts.medium, fontSize: 18, lineHeight: 24 },
  label: { ...fonts.medium, fontSize: 16, lineHeight: 22 },
  bodyLarge: { ...fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { ...fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { ...fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    ...fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

export const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };
