import { MINUTE_MS, type Offer, type Specialty } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSpecialties } from '../../hooks/useBooking';
import { useNow } from '../../hooks/useNow';
import { radius, size, space, themedStyles } from '../../theme';
import { formatDayAndTime, specialtyName } from '../../utils/format';
import { Card, CardRow, Icon, IconTile, QueryView, Text, Touchable } from '../common';
import { NoSpecialists } from './SpecialistPicker';
import { SPECIALTY_ICONS } from './specialtyIcons';

interface Props {
  onChoose: (specialty: Specialty) => void;
  onFirstAvailable: (offer: Offer) => void;
}

export function SpecialtyPicker(props: Props) {
  return (
    <QueryView query={useSpecialties()} empty={<NoSpecialists />}>
      {(specialties) =>
        specialties.map((entry) => <SpecialtyCard key={entry.specialty} {...entry} {...props} />)
      }
    </QueryView>
  );
}

function SpecialtyCard({
  specialty,
  firstFree,
  ...props
}: Props & { specialty: Specialty; firstFree: Offer | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
  const name = specialtyName(specialty);
  const when = firstFree && formatDayAndTime(firstFree.start, now);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => props.onChoose(specialty)} style={styles.choice}>
        <CardRow
          leading={<IconTile icon={SPECIALTY_ICONS[specialty]} />}
          title={name}
          subtitle={t(`booking.treats.${specialty}`)}
          chevron
        />
      </Touchable>
      {firstFree ? (
        <Touchable
          aria-label={t('booking.firstAvailableIn', { specialty: name, when })}
          onPress={() => props.onFirstAvailable(firstFree)}
          style={[styles.foot, styles.shortcut]}
        >
          <Icon name="zap" tone="forward" size={size.iconSmall} />
          <View style={styles.words}>
            <Text variant="label" tone="primary">
              {t('booking.firstAvailable')}
            </Text>
            <Text variant="label">{when}</Text>
          </View>
        </Touchable>
      ) : (
        <View style={styles.foot}>
          <Text variant="secondary">{t('booking.noFreeTimes')}</Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.xs, padding: space.sm },
  choice: { padding: space.sm, borderRadius: radius.tile },
  foot: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  shortcut: { backgroundColor: colors.page },
}));
