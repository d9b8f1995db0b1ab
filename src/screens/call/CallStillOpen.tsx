import type { VisitSummary } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { Advice } from '../../components/call/Advice';
import { DeviceCheck } from '../../components/call/DeviceCheck';
import { DeviceProblem } from '../../components/call/DeviceProblem';
import { IntoCallButton } from '../../components/call/IntoCallButton';
import { Screen } from '../../components/common';
import { useOtherName } from '../../hooks/useOtherName';
import { setCallIntent } from '../../store/callIntent';

/** Where a reload lands during a call: the preview, and one tap to go back in. */
export function CallStillOpen({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const name = useOtherName(visit);

  return (
    <Screen
      title={t('call.title')}
      footer={
        <IntoCallButton
          icon="video"
          label={t('visits.returnToCall')}
          onPress={() => setCallIntent(visit.id, 'join')}
        />
      }
    >
      <DeviceProblem />
      <Advice
        icon="phone-call"
        tone="good"
        title={t('call.stillOpen.title', { name })}
        text={t('call.stillOpen.text')}
      />
      <DeviceCheck />
    </Screen>
  );
}
