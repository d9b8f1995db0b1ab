import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { hideSnackbar, useSnackbar } from '../../store/snackbar';
import { radius, space } from '../../theme';
import { useAnnouncement } from './useAnnouncement';

/** Draws what `showSnackbar` says on the screen in front, floating just above its own place. */
export function SnackbarHost() {
  const focused = useIsFocused();
  const text = useSnackbar((snackbar) => (focused ? snackbar.text : null));
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View>
      <Snackbar key={text} visible onDismiss={hideSnackbar} wrapperStyle={styles.place} style={styles.bar}>
        {text}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  // Paper pads for the safe area, which the screen has already done.
  place: { paddingBottom: 0, paddingHorizontal: space.sm },
  bar: { borderRadius: radius.tile },
});
