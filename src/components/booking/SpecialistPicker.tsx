import { MINUTE_MS, type Specialist, type Specialty } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { useSpecialists } from '../../hooks/useBooking';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime, specialtyName } from '../../utils/format';
import { Card, CardRow, DetailRows, EmptyState, Initials, QueryView } from '../common';

export function SpecialistRow({ specialist, chevron }: { specialist: Specialist; chevron?: boolean }) {
  const { t } = useTranslation();
  const experience = t('booking.experience', { count: specialist.yearsExperience });
  return (
    <CardRow
      leading={<Initials name={specialist.name} />}
      title={specialist.name}
      subtitle={`${specialtyName(specialist.specialty)}\n${experience}`}
      chevron={chevron}
    />
  );
}

interface Props {
  specialty: Specialty;
  onChoose: (specialist: Specialist) => void;
}

export function SpecialistPicker({ specialty, onChoose }: Props) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);

  return (
    <QueryView query={useSpecialists(specialty)} empty={<NoSpecialists />}>
      {(specialists) =>
        specialists.map(({ firstFree, ...specialist }) => {
          const when = firstFree ? formatDayAndTime(firstFree.start, now) : t('booking.noFreeTimes');
          return (
            <Card key={specialist.id} onPress={() => onChoose(specialist)}>
              <SpecialistRow specialist={specialist} chevron />
              <DetailRows ruledAbove rows={[{ icon: 'clock', label: t('booking.nextFree'), value: when }]} />
            </Card>
          );
        })
      }
    </QueryView>
  );
}

export function NoSpecialists() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="users"
      title={t('booking.noSpecialists.title')}
      text={t('booking.noSpecialists.text')}
    />
  );
}
