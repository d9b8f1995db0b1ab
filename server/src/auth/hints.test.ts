import { SIGN_IN_POLL_MS } from '@hemstund/contract';
import { describe, expect } from 'vitest';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { test } from '../../../test/support/clinicTest';
import { approvedAttempt, attemptAt, failed, startedAttempt } from '../../../test/support/signIn';
import { users } from '../db/schema/people';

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
    const attempt = await startedAttempt(clinic);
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
        const attempt = await startedAttempt(clinic);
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
      const attempt = await startedAttempt(clinic);
      bankId.setFaults({ error: { status, errorCode } });
      expect(await attempt.result()).toEqual(failed(failure));
      expect(await attemptAt(clinic).start()).toEqual(failed(failure));
    }
  });

  test('a short maintenance goes unnoticed, and a long one is told', async ({ clinic }) => {
    const [brief, long] = [
      await approvedAttempt(clinic, TEST_LOGINS.newPatient),
      await startedAttempt(clinic),
    ];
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
