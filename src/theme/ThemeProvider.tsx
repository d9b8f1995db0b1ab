import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, PropsWithChildren } from 'react';
import { PaperProvider, ThemeProvider as PaperThemeProvider, useTheme } from 'react-native-paper';
import { patientPalette, staffPalette, type Scheme } from './palettes';
import { toPaperTheme, type PaperTheme } from './paperTheme';

export type IconName = keyof typeof Feather.glyphMap;

const THEMES = {
  patient: { light: toPaperTheme('light', patientPalette), dark: toPaperTheme('dark', patientPalette) },
  staff: { light: toPaperTheme('light', staffPalette), dark: toPaperTheme('dark', staffPalette) },
};

// Paper would otherwise load the Material icon font, which is 1.3 MB.
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => <Feather name={name as IconName} color={color} size={size} aria-hidden />,
};

export function ThemeProvider({
  scheme,
  staff,
  children,
}: PropsWithChildren<{ scheme: Scheme; staff: boolean }>) {
  return (
    <PaperProvider theme={THEMES[staff ? 'staff' : 'patient'][scheme]} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}

/** The call is dark for everyone, so that faces stand out. */
export function CallTheme({ children }: PropsWithChildren) {
  return <PaperThemeProvider theme={THEMES.patient.dark}>{children}</PaperThemeProvider>;
}

export const useColors = () => useTheme<PaperTheme>().palette;
