import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Tells of every touch inside it, without taking any. */
export function TouchWatcher({ onTouch, children }: PropsWithChildren<{ onTouch: () => void }>) {
  return (
    <View style={styles.fill} onTouchStart={onTouch}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
