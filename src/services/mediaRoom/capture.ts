import { isRefused } from './permissions';
import type { DeviceKind, DeviceResult } from './types';
import { mediaDevices, type MediaStream } from './webrtc';

type Constraints = Parameters<typeof mediaDevices.getUserMedia>[0];

export interface Capture {
  result: DeviceResult;
  stream: MediaStream | null;
}

const RESULT_BY_ERROR: Record<string, DeviceResult> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
  // All that a phone says when it could make no track.
  DOMException: 'missing',
};

/** Opens one device at a time, so that trouble with the camera never costs the microphone. */
export async function capture(
  device: DeviceKind,
  constraints: Constraints,
  how: 'ask' | 'look',
): Promise<Capture> {
  try {
    if (await isRefused(device, how)) return { result: 'denied', stream: null };
    return { result: 'ok', stream: await mediaDevices.getUserMedia(constraints) };
  } catch (error) {
    // A phone's errors have a name, but are not Errors.
    const name = error instanceof Object && 'name' in error ? String(error.name) : '';
    return { result: RESULT_BY_ERROR[name] ?? 'busy', stream: null };
  }
}
