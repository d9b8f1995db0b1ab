import { MINUTE_MS } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components/common';
import { CareTiles } from '../../components/home/CareTiles';
import { NextVisits } from '../../components/home/NextVisits';
import { useNow } from '../../hooks/useNow';
import { useUser } from '../../hooks/useUser';
import { useVisitList } from '../../hooks/useVisit';
import { formatLongDay } from '../../utils/format';
import { itemsOf } from '../../utils/itemsOf';

export function HomeScreen() {
  const { t } = useTranslation();
  // E-ID gives all of a person's given names.
  const [name] = useUser().givenName.split(' ');
  const today = formatLongDay(useNow(MINUTE_MS));
  const upcoming = useVisitList('upcoming');

  return (
    <Screen
      root
      title={t('home.greeting', { name })}
      subtitle={today}
      updatedAt={upcoming.dataUpdatedAt}
      refreshing={upcoming.isRefetching}
    >
      <QueryView query={upcoming}>{(data) => <NextVisits visits={itemsOf(data)} />}</QueryView>
      <CareTiles />
    </Screen>
  );
}
