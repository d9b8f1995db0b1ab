import { clinicDayOf, type DayVisit } from '@hemstund/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEnterCall } from '../../hooks/useMeeting';
import { FRAME_TEXT_SCALE, radius, size, space, themedStyles } from '../../theme';
import { formatClinicTime, formatDay, formatLocalTime } from '../../utils/format';
import { Button, Card, CardRow, Text } from '../common';
import { ButtonRow } from '../common/ButtonRow';
import { shownStart } from '../visits/visitWords';
import { PresenceBadge } from './PresenceBadge';

const REASON_LINES = 4;

interface Props {
  visit: DayVisit;
  now: Date;
  /** One of the specialist's calls is still open. */
  busy: boolean;
}

export function DayVisitCard({ visit, now, busy }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const start = shownStart(visit);
  const otherDay = clinicDayOf(start) !== clinicDayOf(now) && formatDay(start, now);

  return (
    <Card>
      <CardRow
        leading={
          <View style={styles.time}>
            <Text variant="strong" tone="primary" maxFontSizeMultiplier={FRAME_TEXT_SCALE}>
              {formatClinicTime(start)}
            </Text>
          </View>
        }
        title={visit.patient.name}
        subtitle={[t(`visits.kind.${visit.kind}`), otherDay, formatLocalTime(start)]
          .filter(Boolean)
          .join(' · ')}
        trailing={<PresenceBadge visit={visit} now={now} />}
      />
      <Text variant="secondary" numberOfLines={REASON_LINES}>
        {visit.reason || t('specialist.noReason')}
      </Text>
      <Actions visit={visit} busy={busy} />
    </Card>
  );
}

function Actions({ visit, busy }: Omit<Props, 'now'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enterCall = useEnterCall();
  const open = (screen: 'Meeting' | 'VisitClose') => () => navigation.navigate(screen, { visitId: visit.id });
  const named = (label: string) => ({ compact: true, label, spokenLabel: `${label}, ${visit.patient.name}` });
  const prepare = <Button {...named(t('specialist.prepare'))} kind="secondary" onPress={open('Meeting')} />;

  switch (visit.status) {
    case 'scheduled':
      return prepare;
    case 'ready':
      return (
        <ButtonRow>
          {prepare}
          <Button
            {...named(t('specialist.callPatient'))}
            needsConnection
            icon="video"
            disabledReason={busy && t('errors.specialist_busy')}
            onPress={() => enterCall(visit.id, 'call')}
          />
        </ButtonRow>
      );
    case 'in_call':
      return (
        <ButtonRow>
          {visit.answeredAt && (
            <Button {...named(t('specialist.close.action'))} kind="secondary" onPress={open('VisitClose')} />
          )}
          <Button
            {...named(t('visits.returnToCall'))}
            needsConnection
            icon="video"
            onPress={() => enterCall(visit.id)}
          />
        </ButtonRow>
      );
    case 'completed':
      return <Button {...named(t('specialist.readNote'))} kind="secondary" onPress={open('VisitClose')} />;
    default:
      return null;
  }
}

const useStyles = themedStyles((colors) => ({
  time: {
    minWidth: size.dayTileWidth,
    minHeight: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.tones.primary.tint,
  },
}));
