import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen, SegmentedControl } from '../../components/common';
import { DaySchedule } from '../../components/coordinator/DaySchedule';
import { ManagedQueue } from '../../components/coordinator/ManagedQueue';
import { TaskList } from '../../components/coordinator/TaskList';
import { ThreadList } from '../../components/messages/ThreadList';
import { useTasks } from '../../hooks/useCoordinator';
import { useDayChoice } from '../../hooks/useDayChoice';
import { useQueue } from '../../hooks/useDropIn';
import { useUnreadCount } from '../../hooks/useThreads';
import type { TabProps } from '../../navigation/routes';
import { size, space } from '../../theme';
import { formatLongDay } from '../../utils/format';
import { itemsOf } from '../../utils/itemsOf';

const SECTIONS = ['visits', 'inbox', 'queue', 'tasks'] as const;
type Section = (typeof SECTIONS)[number];

/** A phone shows one section at a time. A laptop keeps the visits beside the others. */
export function StaffDashboardScreen({ navigation }: TabProps<'Dashboard'>) {
  const { t } = useTranslation();
  const choice = useDayChoice();
  const sideBySide = useWindowDimensions().width >= size.wideColumn;
  const options = useSectionOptions().filter(({ value }) => !sideBySide || value !== 'visits');
  const [wanted, setWanted] = useState<Section>('visits');
  const shown = sideBySide && wanted === 'visits' ? 'inbox' : wanted;

  const sections = {
    visits: <DaySchedule choice={choice} />,
    inbox: <ThreadList onOpen={(threadId) => navigation.navigate('Thread', { threadId })} />,
    queue: <ManagedQueue />,
    tasks: <TaskList />,
  };

  return (
    <Screen root wide scroll={false} title={t('coordinator.title')} subtitle={formatLongDay(choice.today)}>
      <View style={styles.panes}>
        {sideBySide && <View style={styles.pane}>{sections.visits}</View>}
        <View style={styles.pane}>
          <View style={styles.switcher}>
            <SegmentedControl
              label={t('coordinator.show')}
              options={options}
              value={shown}
              onChange={setWanted}
            />
          </View>
          {sections[shown]}
        </View>
      </View>
    </Screen>
  );
}

/** Each section's name, with how much waits in it. */
function useSectionOptions() {
  const { t } = useTranslation();
  const tasks = useTasks();
  const loadedTasks = itemsOf(tasks.data).length;
  const counts: Partial<Record<Section, number | string>> = {
    inbox: useUnreadCount(),
    queue: useQueue().data?.length,
    tasks: tasks.hasNextPage ? `${loadedTasks}+` : loadedTasks,
  };
  return SECTIONS.map((value) => ({
    value,
    label: t(`coordinator.sections.${value}`),
    count: counts[value],
  }));
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  switcher: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
