import { SECOND_MS } from '@hemstund/contract';
import { describe, expect } from 'vitest';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { test } from '../../../test/support/clinicTest';
import { failed, startedAttempt } from '../../../test/support/signIn';
import { qrDataOf } from './qr';

const BY_QR = { method: 'other_device' };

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
    const attempt = await startedAttempt(clinic, BY_QR);
    const [first] = bankId.waiting();
    expect(JSON.stringify(attempt)).not.toContain(first.qrStartSecret);
    expect(first.returnUrl).toBeUndefined();

    clinic.clock.advance(30 * SECOND_MS);
    expect(await attempt.result()).toEqual({ status: 'pending', step: 'open_app' });
    clinic.clock.advance(20 * SECOND_MS);
    expect(await attempt.qr()).not.toContain(first.qrStartToken);

    bankId.approve(await attempt.qr(), TEST_LOGINS.newPatient);
    expect(await attempt.result()).toMatchObject({ status: 'complete' });
  });

  test('is renewed for three minutes, and then its order is cancelled unasked', async ({ clinic }) => {
    const attempt = await startedAttempt(clinic, BY_QR);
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
