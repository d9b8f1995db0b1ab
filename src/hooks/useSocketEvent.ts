import type { EventOf, ServerEvent } from '@hemstund/contract';
import { useEffect, useEffectEvent } from 'react';
import { socket } from '../services/socket';

export function useSocketEvent<Type extends ServerEvent['type']>(
  type: Type,
  listener: (event: EventOf<Type>) => void,
): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => socket.on(type, (event) => onEvent(event)), [type]);
}
