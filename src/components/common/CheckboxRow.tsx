import { View } from 'react-native';
import { cx, radius, size, space, themedStyles, useColors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckboxRow({ label, hint, checked, onChange }: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
      <View style={cx(styles, 'box', { checked })}>
        {checked && <Icon name="check" color={colors.onPrimary} size={size.iconSmall} />}
      </View>
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.small,
  },
  box: {
    width: size.iconLarge,
    height: size.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: size.border,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  words: { flex: 1 },
}));
