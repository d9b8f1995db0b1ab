export type { Palette, Scheme, Tone } from './palettes';
export { radius, size, space } from './sizes';
export { cx, softShadow, themedStyles } from './styles';
export { CallTheme, ThemeProvider, useColors, type IconName } from './ThemeProvider';
export { FONT_FILES, FRAME_TEXT_SCALE, typeScale } from './type';
