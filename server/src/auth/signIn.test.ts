import { MINUTE_MS, SECOND_MS, SIGN_IN_POLL_MS, SIGN_IN_TIMEOUT_MS } from '@hemstund/contract';
import { describe, expect, vi } from 'vitest';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createClient } from '../../../test/support/client';
import { test } from '../../../test/support/clinicTest';
import { approvedAttempt, attemptAt, failed, startedAttempt } from '../../../test/support/signIn';
import { sessions, users } from '../db/schema/people';
import { signInAttempts, signInProofs } from '../db/schema/signIn';

const { newPatient, specialist } = TEST_LOGINS;

describe('who gets in', () => {
  test('a first sign-in makes a patient, and its proof is kept', async ({ clinic }) => {
    const { bankId } = clinic.standIns;
    const attempt = await startedAttempt(clinic);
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
    const { user } = await (await approvedAttempt(clinic, specialist)).result();
    expect(user).toMatchObject({ id, role: 'specialist', surname: specialist.surname });
  });

  test('deactivated staff are refused', async ({ clinic }) => {
    await clinic.specialist({ personalNumber: specialist.personalNumber, deactivatedAt: clinic.clock.now() });
    await clinic.db.delete(sessions);
    expect(await (await approvedAttempt(clinic, specialist)).result()).toEqual(failed('deactivated'));
    expect(await clinic.db.$count(sessions)).toBe(0);
  });

  test('an identification that BankID rates as high risk is refused', async ({ clinic }) => {
    expect(await (await approvedAttempt(clinic, newPatient, 'high')).result()).toEqual(failed('failed'));
    expect(await clinic.db.$count(users)).toBe(0);
    expect(await clinic.db.select().from(signInProofs)).toMatchObject([{ userId: null }]);
  });

  test('only the key that started an order collects or cancels it', async ({ clinic }) => {
    const attempt = await approvedAttempt(clinic, newPatient);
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
    const attempt = await startedAttempt(clinic);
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
    const attempt = await approvedAttempt(clinic, newPatient);
    const lost = await attempt.result();
    expect(await attempt.result()).toEqual(lost);

    await createClient(clinic.url, lost.token).call('POST /auth/sign-out');
    expect(await attempt.result()).toEqual(failed('interrupted'));
    expect(await clinic.db.$count(sessions)).toBe(0);
  });

  test('an app that was suspended finds its sign-in for three minutes past the timeout', async ({
    clinic,
  }) => {
    const [early, late] = [
      await approvedAttempt(clinic, newPatient),
      await approvedAttempt(clinic, newPatient),
    ];
    await clinic.pass(SIGN_IN_TIMEOUT_MS - SECOND_MS);
    expect(await early.result()).toMatchObject({ status: 'complete' });
    await clinic.pass(SECOND_MS + 3 * MINUTE_MS);
    expect(await late.result()).toEqual(failed('timed_out'));
    expect(await clinic.db.$count(signInAttempts)).toBe(0);

    const slow = await startedAttempt(clinic);
    clinic.clock.advance(10 * SECOND_MS);
    clinic.standIns.bankId.approve(slow.launchUrl, newPatient);
    await clinic.pass(SIGN_IN_TIMEOUT_MS - 10 * SECOND_MS);
    await clinic.pass(3 * MINUTE_MS - 1);
    expect(await slow.result()).toMatchObject({ status: 'complete' });
  });

  test('an attempt whose server died before it had an order still ends', async ({ clinic }) => {
    const attempt = await startedAttempt(clinic);
    await clinic.db.update(signInAttempts).set({ order: null, collectAt: signInAttempts.expiresAt });
    await clinic.pass(SIGN_IN_TIMEOUT_MS);
    expect(await attempt.result()).toEqual(failed('timed_out'));
  });

  test('cancelling ends the order, also one that is still being made', async ({ clinic }) => {
    const { bankId, clients } = clinic.standIns;
    const attempt = await startedAttempt(clinic);
    await attempt.cancel();
    expect(await attempt.result()).toEqual(failed('cancelled'));

    const hasty = attemptAt(clinic);
    const { start } = clients.eid;
    vi.spyOn(clients.eid, 'start').mockImplementation((request) => hasty.cancel().then(() => start(request)));
    expect(await hasty.start()).toEqual(failed('cancelled'));
    expect(bankId.waiting()).toEqual([]);
  });
});
