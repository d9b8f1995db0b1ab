import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { hideSnackbar, useSnackbar } from '../../store/snackbar';
import { radius, size, space } from '../../theme';
import { useAnnouncement } from './useAnnouncement';

const SHOWN_MS = 4000;

/** Draws what `showSnackbar` says, clear of the tab bar and of a screen's pinned action. */
export function SnackbarHost() {
  const text = useSnackbar((snackbar) => snackbar.text);
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Snackbar
      key={text}
      visible
      duration={SHOWN_MS}
      onDismiss={hideSnackbar}
      wrapperStyle={styles.place}
      style={styles.bar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { bottom: size.tabBar + space.lg, maxWidth: size.column, alignSelf: 'center' },
  bar: { borderRadius: radius.tile },
});
