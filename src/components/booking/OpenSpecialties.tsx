import type { Specialty, Wire } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cx, radius, size, space, themedStyles } from '../../theme';
import { specialtyName } from '../../utils/format';
import { CardRow, Heading, Icon, IconTile, Touchable } from '../common';
import { SPECIALTY_ICONS } from './specialtyIcons';

interface Props {
  open: Wire<'GET /drop-in', 'reply'>;
  value: Specialty | undefined;
  onChange: (specialty: Specialty) => void;
}

/** The specialties that take drop-in patients now, each with its wait. */
export function OpenSpecialties({ open, value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <Heading>{t('booking.dropIn.openNow')}</Heading>
      <View role="radiogroup" aria-label={t('booking.steps.specialty')} style={styles.group}>
        {open.map(({ specialty, waitMinutes }) => {
          const chosen = specialty === value;
          return (
            <Touchable
              key={specialty}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(specialty)}
              style={cx(styles, 'option', { chosen })}
            >
              <View style={styles.words}>
                <CardRow
                  leading={<IconTile icon={SPECIALTY_ICONS[specialty]} />}
                  title={specialtyName(specialty)}
                  subtitle={t('home.dropIn.wait', { minutes: waitMinutes })}
                />
              </View>
              <Icon
                name={chosen ? 'check-circle' : 'circle'}
                tone={chosen ? 'primary' : 'neutral'}
                size={size.iconLarge}
              />
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary },
  words: { flex: 1 },
}));
