import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import type { Palette, Scheme } from './palettes';
import { fontFamily } from './type';

export type PaperTheme = MD3Theme & { palette: Palette };

// Each weight is a family of its own, so asking for a weight as well would embolden it twice.
const fonts = configureFonts({
  config: { fontFamily: fontFamily.regular, fontWeight: '400', letterSpacing: 0 },
});

// Paper's Babel plugin does not know MD3DarkTheme, so importing it would bundle the whole library.
export function toPaperTheme(scheme: Scheme, paletteFor: (scheme: Scheme) => Palette): PaperTheme {
  const palette = paletteFor(scheme);
  const { card, tones } = palette;
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    palette,
    fonts,
    colors: {
      ...DefaultTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: tones.primary.tint,
      onPrimaryContainer: tones.primary.ink,
      secondaryContainer: tones.primary.tint,
      onSecondaryContainer: tones.primary.ink,
      background: palette.page,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: tones.neutral.tint,
      onSurfaceVariant: palette.textSecondary,
      surfaceDisabled: tones.neutral.tint,
      onSurfaceDisabled: palette.textSecondary,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      outline: palette.outline,
      outlineVariant: palette.rule,
      error: tones.error.ink,
      backdrop: palette.scrim,
      elevation: { ...DefaultTheme.colors.elevation, level1: card, level2: card, level3: card },
    },
  };
}
