import { MINUTE_MS } from '@hemstund/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, SegmentedControl } from '../../components/common';
import { PagedList } from '../../components/common/PagedList';
import { NoUpcomingVisits } from '../../components/visits/NoUpcomingVisits';
import { VisitCard } from '../../components/visits/VisitCard';
import { useNow } from '../../hooks/useNow';
import { useVisitList } from '../../hooks/useVisit';
import type { TabProps } from '../../navigation/routes';
import type { VisitList } from '../../services/queries/visitCopy';

const LISTS: VisitList[] = ['upcoming', 'past'];

export function VisitsScreen({ navigation }: TabProps<'Visits'>) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const [when, setWhen] = useState<VisitList>('upcoming');
  const visits = useVisitList(when);
  const options = LISTS.map((value) => ({ value, label: t(`visits.${value}`) }));
  const noPastVisits = (
    <EmptyState icon="archive" title={t('visits.empty.past.title')} text={t('visits.empty.past.text')} />
  );

  return (
    <Screen
      root
      scroll={false}
      title={t('visits.title')}
      updatedAt={visits.dataUpdatedAt}
      refreshing={visits.isRefetching}
    >
      <PagedList
        query={visits}
        header={
          <SegmentedControl label={t('visits.which')} options={options} value={when} onChange={setWhen} />
        }
        empty={when === 'past' ? noPastVisits : <NoUpcomingVisits />}
        renderItem={(visit) => (
          <VisitCard
            visit={visit}
            now={now}
            onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
          />
        )}
      />
    </Screen>
  );
}
