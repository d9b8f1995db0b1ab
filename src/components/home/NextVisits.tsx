import { SECOND_MS, type Instant, type VisitSummary } from '@hemstund/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { radius, size, space, themedStyles } from '../../theme';
import { formatDayAndTime } from '../../utils/format';
import { PayByCard } from '../booking/PayByCard';
import { Card, Heading, Text, Touchable } from '../common';
import { HoldCountdown, holdLeftMs } from '../visits/HoldCountdown';
import { NoUpcomingVisits } from '../visits/NoUpcomingVisits';
import { isActionable, TestDevicesButton, VisitAction } from '../visits/VisitAction';
import { VisitWho } from '../visits/VisitCard';
import { OwedBadge } from '../visits/VisitStatusBadge';
import { isOwed } from '../visits/visitWords';
import { StartCountdown } from './StartCountdown';

/** The next visit, and any other that the patient must act on now. */
export function NextVisits({ visits }: { visits: VisitSummary[] }) {
  const now = useNow(SECOND_MS);
  if (visits.length === 0) {
    return (
      <Card>
        <NoUpcomingVisits />
      </Card>
    );
  }

  const next = visits.find((visit) => visit.status !== 'pending_payment');
  const held = visits.filter((visit) => visit.status === 'pending_payment');
  const booked = visits.filter(
    (visit) => visit === next || (!held.includes(visit) && isActionable(visit, now)),
  );
  return [...held, ...booked].map((visit) => <NextVisitCard key={visit.id} visit={visit} now={now} />);
}

function NextVisitCard({ visit, now }: { visit: VisitSummary; now: Instant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const start = visit.scheduledAt;
  const held = visit.status === 'pending_payment';
  const actionable = isActionable(visit, now);

  return (
    <Card>
      <View style={styles.top}>
        <View style={styles.when}>
          <Text variant="label" tone={held ? 'warning' : 'primary'}>
            {t(held ? 'visits.status.pending_payment' : 'home.nextVisit')}
          </Text>
          <Heading>{start ? formatDayAndTime(start, now) : t('home.whenYourTurnComes')}</Heading>
          <OwedBadge visit={visit} />
        </View>
        {held ? (
          <HoldCountdown leftMs={holdLeftMs(visit, now)} />
        ) : (
          start && <StartCountdown start={start} now={now} />
        )}
      </View>
      <Touchable onPress={() => navigation.navigate('Visit', { visitId: visit.id })} style={styles.who}>
        <VisitWho visit={visit} chevron />
      </Touchable>
      <VisitAction visit={visit} now={now} />
      {isOwed(visit) && (
        <PayByCard visit={visit} label={t('visits.payNow')} kind={actionable ? 'secondary' : 'forward'} />
      )}
      {!actionable && <TestDevicesButton visitId={visit.id} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xs,
  },
  when: { gap: space.xxs, flexGrow: 1, flexShrink: 1, flexBasis: size.textColumn },
  who: { padding: space.md, borderRadius: radius.tile, backgroundColor: colors.page },
}));
