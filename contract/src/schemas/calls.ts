import { z } from 'zod';
import { byId, id } from './common';
import type { RouteTable } from './routeSpec';
import { visitSummary } from './visits';

export const callRoutes = {
  'POST /visits/:id/call': {
    summary: 'Call a ready patient',
    access: ['specialist'],
    params: byId,
    reply: visitSummary,
  },
  'GET /visits/:id/presence': {
    summary: 'Whether the patient is waiting right now, and whether the specialist is with someone else',
    access: ['patient', 'specialist'],
    params: byId,
    reply: z.object({ patientPresent: z.boolean(), specialistBusy: z.boolean() }),
  },
} as const satisfies RouteTable;

const sdp = z.string().max(32_000);
const linkId = z.string().max(36);

/** What the two devices tell each other to set up one peer connection, which `linkId` names. */
const signal = z.discriminatedUnion('kind', [
  /** Only the specialist's device offers, so the patient's asks for an offer. */
  z.object({ kind: z.literal('ask') }),
  z.object({ kind: z.literal('offer'), linkId, sdp }),
  z.object({ kind: z.literal('answer'), linkId, sdp }),
  z.object({ kind: z.literal('candidate'), linkId, candidate: z.string().max(500) }),
]);
export type Signal = z.infer<typeof signal>;

/** A device makes up a `seatKey` each time it joins, and keeps it across sockets. */
const seat = z.object({ visitId: id, seatKey: id });

/** A room is entered by its visit. The server looks up the room, and admits only the visit's two people. */
export const roomMessages = [
  /** Safe to repeat, and always answered. A device that resumes never takes the seat from a newer one. */
  seat.extend({ type: z.literal('room.enter'), resume: z.boolean() }),
  seat.extend({ type: z.literal('room.signal'), signal }),
  seat.extend({ type: z.literal('room.leave') }),
] as const;

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

/** Each is meant for the one device that holds `seatKey`. */
export type RoomEvent =
  | {
      type: 'room.state';
      seatKey: string;
      side: 'patient' | 'specialist';
      /** The specialist has called. Until then no device sends sound or picture. */
      calling: boolean;
      otherPresent: boolean;
      iceServers: IceServer[];
    }
  | { type: 'room.signal'; seatKey: string; signal: Signal }
  | { type: 'room.taken'; seatKey: string };
