import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoomState } from '../../hooks/useMediaRoom';
import { Button } from '../common';

/** A button that leads into a call, and so needs a connection and a working microphone. */
export function IntoCallButton({ disabledReason, ...button }: ComponentProps<typeof Button>) {
  const { t } = useTranslation();
  const microphone = useRoomState((room) => room.microphone);
  const unheard =
    microphone !== 'ok' &&
    t(microphone === 'checking' ? 'call.check.awaitsMicrophone' : 'call.check.needsMicrophone');
  return <Button {...button} needsConnection disabledReason={disabledReason || unheard} />;
}
