import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaRoom, useRoomState } from '../../hooks/useMediaRoom';
import { useConnection } from '../../store/connection';
import { Button } from '../common';
import { Advice } from './Advice';

/** What is wrong with the call's connection, and what can be done. Draws nothing while all is well. */
export function CallTrouble() {
  const { t } = useTranslation();
  const room = useMediaRoom();
  const phase = useRoomState((state) => state.phase);
  const staysPoor = useRoomState((state) => state.staysPoor);
  const offline = useConnection((connection) => connection.status !== 'online');
  const [keepsVideo, setKeepsVideo] = useState(false);

  // A live call does without the server, but one that is being put through cannot.
  if (phase === 'reconnecting' || (offline && phase !== 'live' && phase !== 'lost')) {
    return (
      <Advice
        icon="wifi"
        tone="warning"
        title={t('call.phase.reconnecting')}
        text={t('call.phase.reconnectingText')}
      />
    );
  }
  if (phase === 'lost') {
    return (
      <Advice icon="wifi-off" tone="error" title={t('call.phase.lost')} text={t('call.phase.lostText')}>
        <Button icon="refresh-cw" label={t('call.phase.reconnect')} onPress={room.reconnect} />
      </Advice>
    );
  }
  if (!staysPoor || keepsVideo) return null;
  return (
    <Advice
      icon="headphones"
      tone="warning"
      title={t('call.soundOnly.title')}
      text={t('call.soundOnly.text')}
    >
      <Button compact label={t('call.soundOnly.accept')} onPress={() => room.choose({ soundOnly: true })} />
      <Button
        compact
        kind="secondary"
        label={t('call.soundOnly.decline')}
        onPress={() => setKeepsVideo(true)}
      />
    </Advice>
  );
}
