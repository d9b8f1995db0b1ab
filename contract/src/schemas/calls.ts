import { z } from 'zod';
import { byId, id } from './common';
import type { RouteTable } from './route';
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

/** A room is entered by its visit. The server looks up the room, and admits only the visit's two people. */
export const roomMessages = [
  z.object({ type: z.literal('room.enter'), visitId: id }),
  z.object({ type: z.literal('room.leave'), visitId: id }),
] as const;

export type RoomEvent = { type: 'room.entered'; visitId: string; roomId: string };
