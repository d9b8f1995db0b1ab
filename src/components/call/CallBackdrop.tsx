import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from '../../theme';

/** The dark ground of a call. The picture runs to the screen's edges, and the rest keeps to the safe area. */
export function CallBackdrop({ picture, children }: PropsWithChildren<{ picture?: ReactNode }>) {
  const colors = useColors();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.headerTo, colors.headerFrom, colors.page]}
      style={[styles.ground, { backgroundColor: colors.page }]}
    >
      {picture}
      <View
        style={[
          styles.content,
          { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left },
        ]}
      >
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
  content: { flex: 1, padding: space.md },
});
