import type { SignInFailure, SignInStep, Wire } from '@hemstund/contract';
import { secretStorage } from '../services/storage/secretStorage';
import { createSaved } from './createSaved';

export type SignInMethod = Wire<'POST /auth/eid/start', 'body'>['method'];

export interface Attempt {
  /** Only its holder can collect the sign-in. */
  key: string;
  method: SignInMethod;
  startedAtMs: number;
  step: SignInStep;
  /** Null until the server has answered. */
  order: { launchUrl: string; qrData: string; expiresAt: string } | null;
}

interface SignIn {
  attempt: Attempt | null;
  failure: SignInFailure | null;
  /** The visit that a link asked for, to open after signing in. */
  linkedVisitId: string | null;
}

/** Saved, since the phone may kill the app while the e-ID app is in front. */
export const useSignIn = createSaved<SignIn>('signIn', secretStorage, {
  attempt: null,
  failure: null,
  linkedVisitId: null,
});
