import type { DeviceKind } from './types';

/** A browser asks, or refuses, only when the device is opened. */
export const isRefused: (device: DeviceKind, how: 'ask' | 'look') => Promise<boolean> = async () => false;
