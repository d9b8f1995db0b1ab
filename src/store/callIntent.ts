import { create } from 'zustand';

/** `call` rings the patient as well, once the microphone works. */
export type CallIntent = 'join' | 'call';

/**
 * What the tap that opens a meeting asked for, by visit. It is no route param,
 * since a link or a reload must never put anyone on camera.
 */
export const useCallIntents = create<Partial<Record<string, CallIntent>>>(() => ({}));

export function setCallIntent(visitId: string, intent: CallIntent | undefined): void {
  useCallIntents.setState({ [visitId]: intent });
}
