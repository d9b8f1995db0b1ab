import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

/** Buttons that share a line for as long as their labels fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
