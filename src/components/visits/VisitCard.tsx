import type { Instant, VisitSummary } from '@hemstund/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { size, space, themedStyles } from '../../theme';
import { formatDayAndTime, specialtyName } from '../../utils/format';
import { Card, CardRow, IconTile, Initials, Text } from '../common';
import { OwedBadge, VisitStatusBadge } from './VisitStatusBadge';
import { shownStart } from './visitWords';

interface WhoProps {
  visit: VisitSummary;
  /** Leads with the patient instead of the specialist. */
  forStaff?: boolean;
  trailing?: ReactNode;
  chevron?: boolean;
}

/** The first row of a visit's card: whom it is with. */
export function VisitWho({ visit, forStaff, ...row }: WhoProps) {
  const { t } = useTranslation();
  const person = forStaff ? visit.patient : visit.specialist;
  return (
    <CardRow
      {...row}
      leading={person ? <Initials name={person.name} /> : <IconTile icon="users" />}
      title={person?.name ?? t('visits.kind.drop_in')}
      subtitle={[forStaff && visit.specialist?.name, specialtyName(visit.specialty)]
        .filter(Boolean)
        .join(' · ')}
    />
  );
}

interface CardProps {
  visit: VisitSummary;
  now: Instant;
  forStaff?: boolean;
  onPress: () => void;
}

export function VisitCard({ visit, now, forStaff, onPress }: CardProps) {
  const styles = useStyles();
  return (
    <Card onPress={onPress}>
      <VisitWho visit={visit} forStaff={forStaff} chevron />
      <View style={styles.foot}>
        <Text variant="label">{formatDayAndTime(shownStart(visit), now)}</Text>
        <VisitStatusBadge visit={visit} />
      </View>
      <OwedBadge visit={visit} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: size.rule,
    borderTopColor: colors.rule,
  },
}));
