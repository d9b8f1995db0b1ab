import { clsx } from 'clsx';
import { StyleSheet } from 'react-native';
import type { Palette } from './palettes';
import { useColors } from './ThemeProvider';

/** Makes the hook that gives a file its styles. Each sheet is built once for each palette. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(build: (colors: Palette) => Sheet) {
  const sheets = new Map<Palette, Sheet>();
  const sheetFor = (colors: Palette) => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useColors());
  };
}

/** Chooses among a sheet's entries: `cx(styles, 'tile', { chosen: isChosen })`. */
export function cx<Sheet, Always extends keyof Sheet & string, Sometimes extends keyof Sheet & string>(
  sheet: Sheet,
  always: Always | Always[],
  sometimes: Record<Sometimes, unknown>,
) {
  const names = clsx(always, sometimes).split(' ') as (Always | Sometimes)[];
  return names.map((name) => sheet[name]);
}

export const softShadow = (colors: Palette) => ({ boxShadow: `0 4px 16px ${colors.shadow}` });
