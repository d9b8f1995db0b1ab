import { View } from 'react-native';
import { cx, size, space, themedStyles, type IconName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Detail {
  label: string;
  /** A row without a value is left out. */
  value: string | null | undefined | false;
  icon?: IconName;
}

/** Ruled label and value rows, for the inside of a card. A long value takes a line of its own. */
export function DetailRows({ rows, ruledAbove }: { rows: Detail[]; ruledAbove?: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {rows
        .filter((row) => row.value)
        .map(({ label, value, icon }, index) => (
          <View key={label} style={cx(styles, 'row', { ruled: ruledAbove || index > 0 })}>
            <View style={styles.label}>
              {icon && <Icon name={icon} tone="primary" size={size.iconSmall} />}
              <Text variant="secondary">{label}</Text>
            </View>
            <Text variant="label" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rows: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  ruled: {
    paddingTop: space.md,
    borderTopWidth: size.rule,
    borderTopColor: colors.rule,
  },
  value: { flexGrow: 1, textAlign: 'right' },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
}));
