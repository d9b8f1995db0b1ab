import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { space, useColors } from '../../theme';

/** Lets content fade into the page where it scrolls out of sight above something pinned. */
export function EdgeFade() {
  const { page } = useColors();
  return <LinearGradient colors={[`${page}00`, page]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: -space.lg, left: 0, right: 0, height: space.lg, pointerEvents: 'none' },
});
