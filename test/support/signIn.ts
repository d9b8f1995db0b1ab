import { randomUUID } from 'node:crypto';
import { createClient } from './client';

export const failed = (failure) => ({ status: 'failed', failure });

/** One app's side of a sign-in. */
export function attemptAt({ url }, given = {}, key = randomUUID()) {
  const { call, refusal } = createClient(url);
  const headers = { 'x-sign-in-key': key };
  const body = {
    method: 'this_device',
    device: 'mobile',
    language: 'en',
    returnUrl: 'hemstund://back',
    ...given,
  };
  return {
    key,
    start: () => call('POST /auth/eid/start', { headers, body }),
    refusedStart: () => refusal('POST /auth/eid/start', { headers, body }),
    qr: async () => (await call('GET /auth/eid/qr', { headers })).qrData,
    result: () => call('GET /auth/eid/result', { headers }),
    cancel: () => call('POST /auth/eid/cancel', { headers }),
    via: (server) => attemptAt(server, given, key),
  };
}

export async function startedAttempt(clinic, given = {}) {
  const attempt = attemptAt(clinic, given);
  return { ...attempt, ...(await attempt.start()) };
}

export async function approvedAttempt(clinic, person, risk?) {
  const attempt = await startedAttempt(clinic);
  clinic.standIns.bankId.approve(attempt.launchUrl, person, risk);
  return attempt;
}
