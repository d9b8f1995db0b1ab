import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';
import { usePreferences } from '../../store/preferences';
import { useSession } from '../../store/session';
import { themedStyles, ThemeProvider } from '../../theme';

/** Applies the theme that the person chose, in their role's colours. */
export function Look({ children }: PropsWithChildren) {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferences((preferences) => preferences.theme);
  const staff = useSession(({ user }) => user !== null && user.role !== 'patient');

  useEffect(() => {
    // A phone's keyboard and pickers follow this.
    if (Platform.OS !== 'web') Appearance.setColorScheme(theme === 'device' ? 'unspecified' : theme);
  }, [theme]);

  return (
    <ThemeProvider scheme={theme === 'device' ? deviceScheme : theme} staff={staff}>
      <StatusBar style="light" />
      <Page>{children}</Page>
    </ThemeProvider>
  );
}

function Page({ children }: PropsWithChildren) {
  return <View style={useStyles().page}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
