import { z } from 'zod';
import { LANGUAGES, ROLES } from '../vocabulary';
import { instant, returnUrl } from './common';
import { user } from './profile';
import type { RouteTable } from './routeSpec';

/**
 * The app makes a random key for each attempt and stores it before it starts. Starting twice with one key
 * makes one order, and only the key's holder can collect it.
 */
const headers = z.looseObject({ 'x-sign-in-key': z.string().min(32).max(128) });

const signInStep = z.enum([
  'open_app',
  'searching',
  'confirm',
  'scan_document',
  'face_check',
  'extra_check',
  'under_way',
]);
export type SignInStep = z.infer<typeof signInStep>;

const signInFailure = z.enum([
  'cancelled',
  'timed_out',
  'failed',
  'interrupted',
  'already_in_progress',
  'app_not_started',
  'app_outdated',
  'id_unusable',
  'several_ids',
  'extra_check_failed',
  'unavailable',
  'deactivated',
]);
export type SignInFailure = z.infer<typeof signInFailure>;

const failed = z.object({ status: z.literal('failed'), failure: signInFailure });

export const signInRoutes = {
  'POST /auth/eid/start': {
    summary: 'Start an e-ID sign-in',
    access: 'anyone',
    headers,
    body: z.object({
      method: z.enum(['this_device', 'other_device']),
      device: z.enum(['mobile', 'computer']),
      language: z.enum(LANGUAGES),
      returnUrl: returnUrl.regex(/^[!-~]+$/, 'Percent-encode the address.').optional(),
    }),
    reply: z.discriminatedUnion('status', [
      z.object({
        status: z.literal('started'),
        autoStartToken: z.string(),
        /** The address that opens the e-ID app on this device. */
        launchUrl: z.string(),
        qrData: z.string(),
        expiresAt: instant,
      }),
      failed,
    ]),
  },
  'GET /auth/eid/qr': {
    summary: "This second's QR code",
    access: 'anyone',
    headers,
    reply: z.object({ qrData: z.string() }),
  },
  'GET /auth/eid/result': {
    summary: 'How the sign-in is going; poll every two seconds',
    access: 'anyone',
    headers,
    reply: z.discriminatedUnion('status', [
      z.object({ status: z.literal('pending'), step: signInStep }),
      z.object({ status: z.literal('complete'), token: z.string(), user }),
      failed,
    ]),
  },
  'POST /auth/eid/cancel': { summary: 'Give up a sign-in', access: 'anyone', headers },
  'POST /auth/activity': {
    summary: 'Keep the session alive; no other request counts as activity',
    access: ROLES,
    body: z.object({
      /** Time since the last touch, so that a report sent late does not lengthen the session. */
      idleMs: z.int32().min(0),
      /** In a call, waiting for one, or on drop-in duty with the app in front. */
      attending: z.boolean(),
    }),
  },
  'POST /auth/sign-out': { summary: 'End the session', access: ROLES },
} as const satisfies RouteTable;
