import { createHmac } from 'node:crypto';
import type { IceServer } from '@hemstund/contract';
import { addHours } from 'date-fns/addHours';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { Context } from '../context';

/** Each new peer connection gets fresh ones, so they need only outlast one long visit. */
const CREDENTIAL_HOURS = 2;

/** The clinic's STUN and TURN servers, with credentials in the form of coturn's `use-auth-secret`. */
export function iceServersFor({ settings: { relay }, clock }: Context, roomId: string): IceServer[] {
  if (!relay) return [];
  const username = `${getUnixTime(addHours(clock.now(), CREDENTIAL_HOURS))}:${roomId}`;
  const credential = createHmac('sha1', relay.turnSecret).update(username).digest('base64');
  const servers = [{ urls: relay.stunUrls }, { urls: relay.turnUrls, username, credential }];
  return servers.filter(({ urls }) => urls.length > 0);
}
