import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS, SIGN_IN_POLL_MS, SIGN_IN_TIMEOUT_MS } from '@hemstund/contract';
import { describe, expect, vi } from 'vitest';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createClient } from '../../../test/support/client';
import { test } from '../../../test/support/clinicTest';
import { sessions, users } from '../db/schema/people';
import { signInAttempts, signInProofs } from '../db/schema/signIn';
import { qrDataOf } from './qr';

const { newPatient, specialist } = TEST_LOGINS;
const BY_QR = { method: 'other_device' };
const failed = (failure) => ({ status: 'failed', failure });

/** One app's side of a sign-in. */
function attemptAt({ url }, given = {}, key = randomUUID()) {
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

async function started(clinic, given = {}) {
  const attempt = attemptAt(clinic, given);
  return { ...attempt, ...(await attempt.start()) };
}

async function approved(clinic, person, risk?) {
  const attempt = await started(clinic);
  clinic.standIns.bankId.approve(attempt.launchUrl, person, risk);
  return attempt;
}

describe('who gets in', () => {
  test('a first sign-in makes a patient, and its proof is kept', async ({ clinic }) => {
    const { bankId } = clinic.standIns;
    const attempt = await started(clinic);
    expect(bankId.waiting()).toMatchObject([{ endUserIp: '127.0.0.1', returnUrl: 'hemstund://back' }]);
    expect(await attempt.result()).toEqual({ status: 'pending', step: 'open_app' });

    bankId.approve(attempt.launchUrl, newPatient);
    clinic.clock.advance(SIGN_IN_POLL_MS);
    const { token, user } = await attempt.result();

    const { personalNumber, givenName } = newPatient;
    expect(user).toMatchObject({ role: 'patient', personalNumber, givenName, email: null, language: 'en' });
    expect(await createClient(clinic.url, token).call('GET /me')).toEqual(user);
    expect(await clinic.db.select().from(signInProofs)).toMatchObject([
      {
        userId: user.id,
        completionData: { signature: expect.any(String), ocspResponse: expect.any(String) },
      },
    ]);
    const stored = JSON.stringify([
      await clinic.db.select().from(signInAttempts),
      await clinic.db.select().from(sessions),
    ]);
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(attempt.key);
  });

  test('staff keep their role, and take their name from the e-ID', async ({ clinic }) => {
    const { id } = await clinic.specialist({
      personalNumber: specialist.personalNumber,
      surname: 'Misspelt',
    });
    const { user } = await (await approved(clinic, specialist)).result();
    expect(user).toMatchObject({ id, role: 'specialist', surname: specialist.surname });
  });

  test('deactivated staff are refused', async ({ clinic }) => {
    await clinic.specialist({ personalNumber: specialist.personalNumber, deactivatedAt: clinic.clock.now() });
    await clinic.db.delete(sessions);
    expect(await (await approved(clinic, specialist)).result()).toEqual(failed('deactivated'));
    expect(await clinic.db.$count(sessions)).toBe(0);
  });

  test('an identification that BankID rates as high risk is refused', async ({ clinic }) => {
    expect(await (await approved(clinic, newPatient, 'high')).result()).toEqual(failed('failed'));
    expect(await clinic.db.$count(users)).toBe(0);
    expect(await clinic.db.select().from(signInProofs)).toMatchObject([{ userId: null }]);
  });

  test('only the key that started an order collects or cancels it', async ({ clinic }) => {
    const attempt = await approved(clinic, newPatient);
    const other = attemptAt(clinic, {}, attempt.autoStartToken);
    await other.cancel();
    expect(await other.result()).toEqual(failed('timed_out'));
    await expect(other.qr()).rejects.toThrow('404');
    expect(await attempt.result()).toMatchObject({ status: 'complete' });
  });

  test("a return address that is not the app's, or a short key, makes no order", async ({ clinic }) => {
    expect(await attemptAt(clinic, { returnUrl: 'https://elsewhere.example/' }).refusedStart()).toBe(
      'invalid_input',
    );
    expect(await attemptAt(clinic, { returnUrl: 'hemstund://back/\0/x' }).refusedStart()).toBe(
      'invalid_input',
    );
    expect(await attemptAt(clinic, {}, 'short').refusedStart()).toBe('invalid_input');
    expect(clinic.standIns.bankId.waiting()).toEqual([]);
    expect(await clinic.db.$count(signInAttempts)).toBe(0);
  });
});

describe('repeats and races', () => {
  test('taps and polls over two servers make one order, one collect and one session', async ({ clinic }) => {
    const { bankId, clients } = clinic.standIns;
    const collects = vi.spyOn(clients.eid, 'collect');
    const here = attemptAt(clinic);
    const there = here.via(await clinic.addServer());
    const taps = [here, there, here, there, here, there];

    const starts = await Promise.all(taps.map((tap) => tap.start()));
    expect(starts).toEqual(taps.map(() => starts[0]));
    expect(bankId.waiting()).toHaveLength(1);

    bankId.approve(starts[0].launchUrl, newPatient);
    const racing = await Promise.all(taps.map((tap) => tap.result()));
    const last = await there.result();

    expect(last.status).toBe('complete');
    for (const result of racing)
      expect([last, { status: 'pending', step: 'open_app' }]).toContainEqual(result);
    expect(collects).toHaveBeenCalledTimes(1);
    expect(await clinic.db.$count(sessions)).toBe(1);
  });

  test('BankID is asked at most once a second', async ({ clinic }) => {
    const collects = vi.spyOn(clinic.standIns.clients.eid, 'collect');
    const attempt = await started(clinic);
    for (const [waitMs, expected] of [
      [0, 1],
      [999, 1],
      [1, 2],
    ]) {
      clinic.clock.advance(waitMs);
      await attempt.result();
      expect(collects).toHaveBeenCalledTimes(expected);
    }
  });

  test('a lost reply is given again, but not after signing out', async ({ clinic }) => {
    const attempt = await approved(clinic, newPatient);
    const lost = await attempt.result();
    expect(await attempt.result()).toEqual(lost);

    await createClient(clinic.url, lost.token).call('POST /auth/sign-out');
    expect(await attempt.result()).toEqual(failed('interrupted'));
    expect(await clinic.db.$count(sessions)).toBe(0);
  });

  test('an app that was suspended finds its sign-in for three minutes past the timeout', async ({
    clinic,
  }) => {
    const [early, late] = [await approved(clinic, newPatient), await approved(clinic, newPatient)];
    await clinic.pass(SIGN_IN_TIMEOUT_MS - SECOND_MS);
    expect(await early.result()).toMatchObject({ status: 'complete' });
    await clinic.pass(SECOND_MS + 3 * MINUTE_MS);
    expect(await late.result()).toEqual(failed('timed_out'));
    expect(await clinic.db.$count(signInAttempts)).toBe(0);

    const slow = await started(clinic);
    clinic.clock.advance(10 * SECOND_MS);
    clinic.standIns.bankId.approve(slow.launchUrl, newPatient);
    await clinic.pass(SIGN_IN_TIMEOUT_MS - 10 * SECOND_MS);
    await clinic.pass(3 * MINUTE_MS - 1);
    expect(await slow.result()).toMatchObject({ status: 'complete' });
  });

  test('an attempt whose server died before it had an order still ends', async ({ clinic }) => {
    const attempt = await started(clinic);
    await clinic.db.update(signInAttempts).set({ order: null, collectAt: signInAttempts.expiresAt });
    await clinic.pass(SIGN_IN_TIMEOUT_MS);
    expect(await attempt.result()).toEqual(failed('timed_out'));
  });

  test('cancelling ends the order, also one that is still being made', async ({ clinic }) => {
    const { bankId, clients } = clinic.standIns;
    const attempt = await started(clinic);
    await attempt.cancel();
    expect(await attempt.result()).toEqual(failed('cancelled'));

    const hasty = attemptAt(clinic);
    const { start } = clients.eid;
    vi.spyOn(clients.eid, 'start').mockImplementation((request) => hasty.cancel().then(() => start(request)));
    expect(await hasty.start()).toEqual(failed('cancelled'));
    expect(bankId.waiting()).toEqual([]);
  });
});

describe('the QR code', () => {
  test("matches BankID's published example", () => {
    const qrStartToken = '67df3917-fa0d-44e5-b327-edcc928297f8';
    const order = { qrStartToken, qrStartSecret: 'd28db9a7-4cde-429e-a983-359be676944c', receivedAtMs: 0 };
    expect([999, 1000, 2000].map((ms) => qrDataOf(order, new Date(ms)))).toEqual([
      `bankid.${qrStartToken}.0.dc69358e712458a66a7525beef148ae8526b1c71610eff2c16cdffb4cdac9bf8`,
      `bankid.${qrStartToken}.1.949d559bf23403952a94d103e67743126381eda00f0b3cbddbf7c96b1adcbce2`,
      `bankid.${qrStartToken}.2.a9e5ec59cb4eee4ef4117150abc58fad7a85439a6a96ccbecc3668b41795b3f3`,
    ]);
  });

  test('keeps its secret, and can be scanned after its order has been renewed', async ({ clinic }) => {
    const { bankId } = clinic.standIns;
    const attempt = await started(clinic, BY_QR);
    const [first] = bankId.waiting();
    expect(JSON.stringify(attempt)).not.toContain(first.qrStartSecret);
    expect(first.returnUrl).toBeUndefined();

    clinic.clock.advance(30 * SECOND_MS);
    expect(await attempt.result()).toEqual({ status: 'pending', step: 'open_app' });
    clinic.clock.advance(20 * SECOND_MS);
    expect(await attempt.qr()).not.toContain(first.qrStartToken);

    bankId.approve(await attempt.qr(), newPatient);
    expect(await attempt.result()).toMatchObject({ status: 'complete' });
  });

  test('is renewed for three minutes, and then its order is cancelled unasked', async ({ clinic }) => {
    const attempt = await started(clinic, BY_QR);
    for (const waitMs of [32_000, 32_000, 32_000, 32_000, 32_000, 19_000]) {
      await clinic.pass(waitMs);
      expect(await attempt.result()).toMatchObject({ status: 'pending' });
    }
    expect(clinic.standIns.bankId.waiting()).toHaveLength(1);

    await clinic.pass(SECOND_MS);
    expect(clinic.standIns.bankId.waiting()).toEqual([]);
    expect(await attempt.result()).toEqual(failed('timed_out'));
  });
});

describe("BankID's answers", () => {
  test('every pending hint is a step', async ({ clinic }) => {
    const steps = {
      outstandingTransaction: 'open_app',
      started: 'searching',
      noClient: 'open_app',
      userSign: 'confirm',
      processing: 'under_way',
      userMrtd: 'scan_document',
      userCallConfirm: 'under_way',
      userFace: 'face_check',
      userStepUp: 'extra_check',
      inventedNextYear: 'under_way',
    };
    const attempt = await started(clinic);
    for (const [hint, step] of Object.entries(steps)) {
      clinic.standIns.bankId.open(attempt.launchUrl, hint);
      clinic.clock.advance(SIGN_IN_POLL_MS);
      expect(await attempt.result(), hint).toEqual({ status: 'pending', step });
    }
  });

  test('every failed hint is a failure', async ({ clinic }) => {
    const hintsOf = {
      cancelled: ['userCancel'],
      interrupted: ['cancelled'],
      timed_out: ['expiredTransaction'],
      app_not_started: ['startFailed'],
      id_unusable: ['certificateErr'],
      app_outdated: ['notSupportedByUserApp'],
      several_ids: ['multipleBankIdsOnDevice'],
      extra_check_failed: [
        'mrtdVerificationFailed',
        'facialRecognitionFailed',
        'nfcNotSupportedByDevice',
        'stepUpFailed',
      ],
      failed: ['userDeclinedCall', 'transactionRiskBlocked', 'inventedNextYear'],
    };
    for (const [failure, hints] of Object.entries(hintsOf)) {
      for (const hint of hints) {
        const attempt = await started(clinic);
        clinic.standIns.bankId.fail(attempt.launchUrl, hint);
        expect(await attempt.result(), hint).toEqual(failed(failure));
      }
    }
    expect(await clinic.db.$count(users)).toBe(0);
  });

  test('every error is a failure, at the start and later', async ({ clinic }) => {
    const { bankId } = clinic.standIns;
    for (const [status, errorCode, failure] of [
      [400, 'alreadyInProgress', 'already_in_progress'],
      [400, 'invalidParameters', 'failed'],
      [400, 'inventedNextYear', 'failed'],
      [403, undefined, 'failed'],
      [408, 'requestTimeout', 'unavailable'],
      [500, 'internalError', 'unavailable'],
    ]) {
      bankId.setFaults({ error: null });
      const attempt = await started(clinic);
      bankId.setFaults({ error: { status, errorCode } });
      expect(await attempt.result()).toEqual(failed(failure));
      expect(await attemptAt(clinic).start()).toEqual(failed(failure));
    }
  });

  test('a short maintenance goes unnoticed, and a long one is told', async ({ clinic }) => {
    const [brief, long] = [await approved(clinic, newPatient), await started(clinic)];
    clinic.standIns.bankId.setFaults({ error: { status: 503, errorCode: 'maintenance' } });
    for (let poll = 1; poll < 5; poll++) {
      for (const attempt of [brief, long])
        expect(await attempt.result()).toMatchObject({ status: 'pending' });
      clinic.clock.advance(SIGN_IN_POLL_MS);
    }
    expect(await long.result()).toEqual(failed('unavailable'));

    clinic.standIns.bankId.setFaults({ error: null });
    expect(await brief.result()).toMatchObject({ status: 'complete' });
  });
});
