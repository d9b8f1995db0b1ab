import {
  canJoin,
  clinicDayOf,
  JOIN_OPENS_MINUTES,
  joinOpensAt,
  SECOND_MS,
  type VisitSummary,
} from '@hemstund/contract';
import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';
import { DeviceCheck } from '../../components/call/DeviceCheck';
import { DeviceProblem } from '../../components/call/DeviceProblem';
import { IntoCallButton } from '../../components/call/IntoCallButton';
import { PlaceTip } from '../../components/call/PlaceTip';
import { ErrorNotice, Notice, Screen, Text, useAnnouncement } from '../../components/common';
import { useMediaRoom, useRoomState } from '../../hooks/useMediaRoom';
import { useReportReady } from '../../hooks/useMeeting';
import { useNow } from '../../hooks/useNow';
import { useOtherName } from '../../hooks/useOtherName';
import { FRAME_TEXT_SCALE } from '../../theme';
import { formatDayAndTime, formatTime } from '../../utils/format';

interface Props {
  visit: VisitSummary;
  start: string;
}

export function PreCall({ visit, start }: Props) {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  const name = useOtherName(visit);
  const urgency = visit.missedCallAt ? 'missed' : !isBefore(now, start) && 'started';

  return (
    <Screen
      title={t('call.preCall.title')}
      subtitle={formatDayAndTime(start, now)}
      footer={<ReadyButton visit={visit} start={start} now={now} />}
    >
      {urgency && (
        <Notice
          kind="warning"
          title={t(`call.preCall.${urgency}`, { name })}
          text={t('call.preCall.tapNow')}
        />
      )}
      <DeviceProblem />
      <PlaceTip />
      <DeviceCheck />
    </Screen>
  );
}

function ReadyButton({ visit, start, now }: Props & { now: Date }) {
  const { t } = useTranslation();
  const room = useMediaRoom();
  const ready = useReportReady();
  const heard = useRoomState((state) => state.microphone === 'ok');
  const open = canJoin(visit, now);
  const prompt = open && heard ? t('call.preCall.mustTap') : null;
  useAnnouncement(prompt);

  function whenItOpens() {
    const opensAt = joinOpensAt(start);
    const minutes = JOIN_OPENS_MINUTES;
    return clinicDayOf(opensAt) === clinicDayOf(now)
      ? t('call.preCall.opensToday', { minutes, time: formatTime(opensAt) })
      : t('call.preCall.opensLater', { minutes, time: formatDayAndTime(opensAt) });
  }

  return (
    <>
      <ErrorNotice error={ready.error} />
      {prompt && (
        <Text
          role="alert"
          aria-live="polite"
          variant="label"
          tone="forward"
          centered
          maxFontSizeMultiplier={FRAME_TEXT_SCALE}
        >
          {prompt}
        </Text>
      )}
      <IntoCallButton
        icon="check"
        label={t('call.preCall.ready')}
        busy={ready.isPending}
        disabledReason={!open && whenItOpens()}
        onPress={() => ready.mutate({ params: { id: visit.id } }, { onSuccess: room.join })}
      />
    </>
  );
}
