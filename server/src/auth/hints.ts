import type { SignInFailure, SignInStep } from '@hemstund/contract';
import { EidRefusal } from './eid';

const STEPS = new Map<string | undefined, SignInStep>([
  ['outstandingTransaction', 'open_app'],
  ['noClient', 'open_app'],
  ['started', 'searching'],
  ['userSign', 'confirm'],
  ['userMrtd', 'scan_document'],
  ['userFace', 'face_check'],
  ['userStepUp', 'extra_check'],
]);

const FAILURES = new Map<string | undefined, SignInFailure>([
  ['userCancel', 'cancelled'],
  ['cancelled', 'interrupted'],
  ['expiredTransaction', 'timed_out'],
  ['startFailed', 'app_not_started'],
  ['certificateErr', 'id_unusable'],
  ['notSupportedByUserApp', 'app_outdated'],
  ['multipleBankIdsOnDevice', 'several_ids'],
  ['mrtdVerificationFailed', 'extra_check_failed'],
  ['facialRecognitionFailed', 'extra_check_failed'],
  ['nfcNotSupportedByDevice', 'extra_check_failed'],
  ['stepUpFailed', 'extra_check_failed'],
]);

// BankID adds hint codes without notice, so each list has an answer for the unknown.
export const stepOfHint = (hintCode?: string): SignInStep => STEPS.get(hintCode) ?? 'under_way';
export const failureOfHint = (hintCode?: string): SignInFailure => FAILURES.get(hintCode) ?? 'failed';

/** A request that BankID refuses is our own fault, and must not be blamed on BankID. */
export function failureOfError(error: unknown): SignInFailure {
  if (!(error instanceof EidRefusal)) return 'unavailable';
  if (error.errorCode === 'alreadyInProgress') return 'already_in_progress';
  return error.httpStatus === 408 || error.httpStatus >= 500 ? 'unavailable' : 'failed';
}

/** Of BankID's own errors, only maintenance may be retried unasked. */
export function isTemporary(error: unknown): boolean {
  return !(error instanceof EidRefusal) || error.httpStatus === 503;
}
