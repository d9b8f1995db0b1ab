import { SLOT_MINUTES } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddSlotsCard } from '../../components/availability/AddSlotsCard';
import { OwnSlots } from '../../components/availability/OwnSlots';
import { Screen } from '../../components/common';
import { DutyCard } from '../../components/staff/DutyCard';
import { WeekStrip } from '../../components/staff/WeekStrip';
import { useDayChoice } from '../../hooks/useDayChoice';
import { size, space } from '../../theme';

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const choice = useDayChoice();

  return (
    <Screen
      root
      wide
      title={t('availability.title')}
      subtitle={t('availability.subtitle', { minutes: SLOT_MINUTES })}
    >
      <View style={styles.panes}>
        <View style={styles.pane}>
          <DutyCard />
          <WeekStrip {...choice} />
          {choice.day >= choice.today && <AddSlotsCard day={choice.day} />}
        </View>
        <View style={styles.pane}>
          <OwnSlots day={choice.day} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Side by side where there is room for both.
  panes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxl, rowGap: space.lg },
  pane: { flexGrow: 1, flexShrink: 1, flexBasis: size.pane, gap: space.lg },
});
