import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useColors } from '../theme';

// A browser keeps titles in its history, where the next person could read them.
const DOCUMENT_TITLE = { formatter: () => 'Hemstund' };

/** The navigation container, on the theme's page colour. */
export function Navigation<Routes extends object>(props: ComponentProps<typeof NavigationContainer<Routes>>) {
  const { page } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } };
  return <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE} {...props} />;
}
