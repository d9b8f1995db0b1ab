import { isAfter } from 'date-fns/isAfter';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIncomingCall, type Incoming } from '../../hooks/useIncomingCall';
import { useEnterCall } from '../../hooks/useMeeting';
import { useOtherName } from '../../hooks/useOtherName';
import { useVisit } from '../../hooks/useVisit';
import { Button } from '../common';
import { AboveAll } from './AboveAll';
import { CallNotice } from './CallNotice';

/** Rings and asks, wherever in the app the person is. Mount it once, inside the navigation container. */
export function IncomingCall() {
  const { call, dismiss } = useIncomingCall();
  return call && <Prompt call={call} onDismiss={dismiss} />;
}

function Prompt({ call, onDismiss }: { call: Incoming; onDismiss: () => void }) {
  const { t } = useTranslation();
  const enterCall = useEnterCall();
  const visit = useVisit(call.visitId).data;
  const name = useOtherName(visit);
  const state = call.missed ? 'missed' : 'ringing';

  const answeredOnAnotherDevice = visit?.answeredAt && isAfter(visit.answeredAt, call.since);
  useEffect(() => {
    if (answeredOnAnotherDevice) onDismiss();
  });

  function accept() {
    onDismiss();
    enterCall(call.visitId);
  }

  return (
    <AboveAll label={t('call.incoming.label')} onDismiss={onDismiss}>
      <CallNotice
        name={name}
        ringing={!call.missed}
        title={name ? t(`call.incoming.${state}.title`, { name }) : t('call.incoming.label')}
        text={t(`call.incoming.${state}.text`)}
      >
        <Button needsConnection icon="video" label={t(`call.incoming.${state}.accept`)} onPress={accept} />
        <Button kind="secondary" label={t('call.incoming.decline')} onPress={onDismiss} />
      </CallNotice>
    </AboveAll>
  );
}
