import { StyleSheet, View } from 'react-native';
import { size } from '../../theme';
import { Text, useAnnouncement } from '../common';

/** Tells screen readers what others can see. Keep it mounted: they notice a change, not an arrival. */
export function Announcer({ text }: { text: string | null }) {
  useAnnouncement(text);
  return (
    <View role="status" aria-live="polite" style={styles.unseen}>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: size.rule, height: size.rule, overflow: 'hidden' },
});
