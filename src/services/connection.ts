import { SECOND_MS } from '@hemstund/contract';
import NetInfo from '@react-native-community/netinfo';
import { request } from '../api/request';
import { config } from '../config';
import { isOnline, reportDeviceNetwork, useConnection } from '../store/connection';
import { distrustStopwatch } from '../store/serverClock';
import { backoffMs } from '../utils/backoff';
import { stopAll } from '../utils/stopAll';
import { onFrontChange, onReturnToFront } from './foreground';

const CHECK_TIMEOUT_MS = 8 * SECOND_MS;
const RECHECK_MAX_MS = 4 * SECOND_MS;

/** Asks whether the server is there. Like every request, it leaves the answer in the connection store. */
export async function checkConnection(): Promise<void> {
  await request('GET /health', { timeoutMs: CHECK_TIMEOUT_MS }).catch(() => undefined);
}

/** Checks whenever there is reason to doubt, and keeps checking for as long as the server is away. */
export function watchConnection(): () => void {
  // NetInfo would otherwise probe an address of Google's. The checks here make its probe needless.
  NetInfo.configure({ reachabilityUrl: `${config.apiUrl}/health`, reachabilityShouldRun: () => false });

  return stopAll(
    recheckWhileOffline(),
    NetInfo.addEventListener(({ isConnected }) => {
      reportDeviceNetwork(isConnected !== false);
      void checkConnection();
    }),
    onFrontChange(distrustStopwatch),
    onReturnToFront(checkConnection),
  );
}

function recheckWhileOffline(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function plan(failures: number) {
    clearTimeout(timer);
    if (isOnline()) return;
    const recheck = () => {
      void checkConnection();
      plan(failures + 1);
    };
    timer = setTimeout(recheck, backoffMs(failures, RECHECK_MAX_MS));
  }

  return stopAll(
    useConnection.subscribe(() => plan(1)),
    () => clearTimeout(timer),
  );
}
