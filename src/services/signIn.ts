import { SIGN_IN_POLL_MS, SIGN_IN_TIMEOUT_MS, type SignInFailure } from '@hemstund/contract';
import { getRandomValues } from 'expo-crypto';
import { ApiError } from '../api/errors';
import { request } from '../api/request';
import { beginSession, endSession, useSession } from '../store/session';
import { useSignIn, type Attempt, type SignInMethod } from '../store/signIn';
import { stopAll } from '../utils/stopAll';
import { openEidApp, thisDevice } from './eidApp';
import { onReturnToFront } from './foreground';
import { currentLanguage } from './language';
import { userStorage } from './storage/userStorage';

const KEY_BYTES = 32;

/** The attempt that has a request on its way. */
let busyKey: string | null = null;

export const attemptHeaders = ({ key }: Attempt) => ({ 'x-sign-in-key': key });

/** A reply can arrive after its attempt was given up. */
const isCurrent = ({ key }: Attempt) => useSignIn.getState().attempt?.key === key;
function endAttempt(failure: SignInFailure | null): void {
  useSignIn.setState({ attempt: null, failure });
}

function randomKey(): string {
  const bytes = getRandomValues(new Uint8Array(KEY_BYTES));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function startSignIn(method: SignInMethod): void {
  if (useSignIn.getState().attempt) return;
  const key = randomKey();
  useSession.setState({ endCause: null });
  useSignIn.setState({
    attempt: { key, method, startedAtMs: Date.now(), step: 'open_app', order: null },
    failure: null,
  });
  void advance();
}

export function cancelSignIn(): void {
  const { attempt } = useSignIn.getState();
  if (!attempt) return;
  endAttempt('cancelled');
  // If this is lost, the order times out by itself.
  request('POST /auth/eid/cancel', { headers: attemptHeaders(attempt) }).catch(() => undefined);
}

export function switchSignInMethod(method: SignInMethod): void {
  cancelSignIn();
  startSignIn(method);
}

export function launchEidApp(launchUrl: string): void {
  openEidApp(launchUrl).catch(() => {
    cancelSignIn();
    endAttempt('app_not_started');
  });
}

/** Carries any attempt on to its end, also one that was saved before a restart. */
export function watchSignIn(): () => void {
  const timer = setInterval(advance, SIGN_IN_POLL_MS);
  void advance();
  return stopAll(onReturnToFront(advance), () => clearInterval(timer));
}

async function advance(): Promise<void> {
  const { attempt } = useSignIn.getState();
  if (!attempt || busyKey === attempt.key) return;
  busyKey = attempt.key;
  try {
    await (attempt.order ? collect(attempt) : placeOrder(attempt));
  } catch (error) {
    // Both requests may be sent twice, so the next poll simply tries again, unless the start was refused.
    const wasLost = error instanceof ApiError && error.code === 'unreachable';
    if (!wasLost && !attempt.order && isCurrent(attempt)) endAttempt('failed');
  } finally {
    if (busyKey === attempt.key) busyKey = null;
  }
}

async function placeOrder(attempt: Attempt): Promise<void> {
  if (Date.now() - attempt.startedAtMs >= SIGN_IN_TIMEOUT_MS) return endAttempt('timed_out');
  const reply = await request('POST /auth/eid/start', {
    headers: attemptHeaders(attempt),
    body: { method: attempt.method, language: currentLanguage(), ...thisDevice() },
  });
  if (!isCurrent(attempt)) return;
  if (reply.status === 'failed') return endAttempt(reply.failure);

  const { launchUrl, qrData, expiresAt } = reply;
  // Saved before the e-ID app comes to the front.
  await useSignIn.setState({ attempt: { ...attempt, order: { launchUrl, qrData, expiresAt } } });
  if (attempt.method === 'this_device') launchEidApp(launchUrl);
}

async function collect(attempt: Attempt): Promise<void> {
  const result = await request('GET /auth/eid/result', { headers: attemptHeaders(attempt) });
  if (!isCurrent(attempt)) return;
  if (result.status === 'failed') {
    endAttempt(result.failure);
  } else if (result.status === 'complete') {
    beginSession(result.token, result.user);
    endAttempt(null);
  } else if (result.step !== attempt.step) {
    useSignIn.setState({ attempt: { ...attempt, step: result.step } });
  }
}

/** Works offline too: the token is then forgotten here, and its session runs out on the server. */
export async function signOut(userId: string): Promise<void> {
  request('POST /auth/sign-out').catch(() => undefined);
  endSession('signed_out');
  await userStorage(userId).wipe();
}
