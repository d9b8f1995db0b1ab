import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';
import { usePreferences } from '../../store/preferences';
import { useSession } from '../../store/session';
import { themedStyles, ThemeProvider } from '../../theme';

/** Applies the theme that the person chose, in their role's colours. */
export function Look({ children }: PropsWithChildren) {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferences((preferences) => preferences.theme);
  const staff = useSession(({ user }) => user !== null && user.role !== 'patient');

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
