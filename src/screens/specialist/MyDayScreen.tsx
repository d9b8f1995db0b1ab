import { isFinished, SECOND_MS, type DayVisit } from '@hemstund/contract';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  EmptyState,
  Heading,
  IconButton,
  QueryView,
  Screen,
  SegmentedControl,
} from '../../components/common';
import { DayVisitCard } from '../../components/specialist/DayVisitCard';
import { DeviceCheckDialog } from '../../components/specialist/DeviceCheckDialog';
import { DropInPanel } from '../../components/specialist/DropInPanel';
import { WeekStrip } from '../../components/staff/WeekStrip';
import { useDayChoice, type DayChoice } from '../../hooks/useDayChoice';
import { useQueue } from '../../hooks/useDropIn';
import { useMyDay } from '../../hooks/useMyDay';
import { useNow } from '../../hooks/useNow';
import { size, space, useColors } from '../../theme';
import { formatLongDay } from '../../utils/format';

const CARDS_IN_SIGHT = 5;

export function MyDayScreen() {
  const { t } = useTranslation();
  const choice = useDayChoice();
  const busy = useMyDay(choice.today).data?.some((visit) => visit.status === 'in_call') ?? false;
  const waiting = useQueue().data?.length;
  const sideBySide = useWindowDimensions().width >= size.twoLists;
  const [part, setPart] = useState<'visits' | 'queue'>('visits');
  const visits = <DayVisits choice={choice} busy={busy} />;
  const queue = <DropInPanel busy={busy} />;

  return (
    <Screen
      root
      wide
      title={t('specialist.day.title')}
      subtitle={formatLongDay(choice.today)}
      headerAction={<DeviceCheckButton />}
    >
      {sideBySide ? (
        <View style={styles.columns}>
          <View style={styles.visits}>{visits}</View>
          <View style={styles.queue}>
            <Heading>{t('specialist.queue.title')}</Heading>
            {queue}
          </View>
        </View>
      ) : (
        <>
          <SegmentedControl
            label={t('specialist.day.title')}
            options={[
              { value: 'visits', label: t('specialist.day.visits') },
              { value: 'queue', label: t('specialist.queue.title'), count: waiting },
            ]}
            value={part}
            onChange={setPart}
          />
          {part === 'visits' ? visits : queue}
        </>
      )}
    </Screen>
  );
}

function DayVisits({ choice, busy }: { choice: DayChoice; busy: boolean }) {
  const { t } = useTranslation();
  const day = useMyDay(choice.day);
  const empty = (
    <EmptyState icon="coffee" title={t('specialist.day.emptyTitle')} text={t('specialist.day.emptyText')} />
  );

  return (
    <>
      <WeekStrip {...choice} />
      <QueryView query={day} empty={empty}>
        {(visits) => <VisitCards key={choice.day} visits={visits} busy={busy} />}
      </QueryView>
    </>
  );
}

/** The cards in sight are drawn first, and the rest of a long day just after. */
function VisitCards({ visits, busy }: { visits: DayVisit[]; busy: boolean }) {
  const now = useNow(10 * SECOND_MS);
  const drawn = useDeferredValue(Infinity, CARDS_IN_SIGHT);
  return inWorkingOrder(visits)
    .slice(0, drawn)
    .map((visit) => <DayVisitCard key={visit.id} visit={visit} now={now} busy={busy} />);
}

/** An open call first and what is over last, so that the next patient is in sight all day. */
function inWorkingOrder(visits: DayVisit[]): DayVisit[] {
  const rank = ({ status }: DayVisit) => (status === 'in_call' ? -1 : Number(isFinished(status)));
  return [...visits].sort((a, b) => rank(a) - rank(b) || visits.indexOf(a) - visits.indexOf(b));
}

function DeviceCheckButton() {
  const { t } = useTranslation();
  const colors = useColors();
  const [checking, setChecking] = useState(false);
  // Answering a call leaves the screen, and the dialog must not stay above that call.
  if (!useIsFocused() && checking) setChecking(false);

  return (
    <>
      <IconButton
        icon="video"
        label={t('call.check.title')}
        color={colors.onHeader}
        onPress={() => setChecking(true)}
      />
      {checking && <DeviceCheckDialog onClose={() => setChecking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl },
  visits: { flex: 3, gap: space.lg },
  queue: { flex: 2, gap: space.lg, paddingTop: space.md },
});
