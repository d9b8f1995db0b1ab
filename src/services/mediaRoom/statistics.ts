import type { Quality } from './types';

/** Loss is judged over this long, so that one hiccup does not move the indicator. */
const WINDOW_MS = 5000;
const STAYS_POOR_MS = 10_000;

/** The fields that are read of a WebRTC statistics report. Times are in seconds. */
export interface Statistic {
  id: string;
  type: string;
  kind?: string;
  audioLevel?: number;
  packetsReceived?: number;
  packetsLost?: number;
  fractionLost?: number;
  jitter?: number;
  currentRoundTripTime?: number;
  selectedCandidatePairId?: string;
  dtlsState?: string;
  dtlsCipher?: string;
  srtpCipher?: string;
}

interface Measurable {
  getStats(): Promise<{ values(): Iterable<Statistic> }>;
}

/** A connection that closes meanwhile has none. */
export function readStatistics(connection: Measurable): Promise<Statistic[]> {
  return connection.getStats().then(
    (report) => [...report.values()],
    () => [],
  );
}

interface Count {
  at: number;
  received: number;
  lost: number;
}

export interface Health {
  counts: Count[];
  /** Media has arrived since the reading before. */
  flowing: boolean;
  encrypted: boolean;
  quality: Quality | null;
  poorSince: number | null;
  staysPoor: boolean;
}

export const UNMEASURED: Health = {
  counts: [],
  flowing: false,
  encrypted: false,
  quality: null,
  poorSince: null,
  staysPoor: false,
};

export function assess(before: Health, statistics: Statistic[], now: number): Health {
  const inbound = statistics.filter(({ type }) => type === 'inbound-rtp');
  const count = {
    at: now,
    received: inbound.reduce((sum, { packetsReceived = 0 }) => sum + packetsReceived, 0),
    lost: inbound.reduce((sum, { packetsLost = 0 }) => sum + packetsLost, 0),
  };
  const recent = before.counts.filter(({ at }) => now - at <= WINDOW_MS);
  const loss = lossBetween(recent[0] ?? count, count);
  const quality = loss === null ? null : grade(Math.max(loss, outboundLoss(statistics)), delayMs(statistics));
  const poorSince = quality === 'poor' ? (before.poorSince ?? now) : null;

  return {
    counts: [...recent, count],
    flowing: count.received > (before.counts.at(-1)?.received ?? 0),
    encrypted: statistics.some(isEncryptedTransport),
    quality,
    poorSince,
    staysPoor: poorSince !== null && now - poorSince >= STAYS_POOR_MS,
  };
}

function isEncryptedTransport({ dtlsState, dtlsCipher, srtpCipher }: Statistic): boolean {
  return dtlsState === 'connected' && Boolean(dtlsCipher && srtpCipher);
}

function lossBetween(from: Count, to: Count): number | null {
  const received = to.received - from.received;
  // The count of lost packets goes down when they turn up late.
  const lost = Math.max(0, to.lost - from.lost);
  return received > 0 ? lost / (lost + received) : null;
}

/** The other side reports how much of our sound it misses, so a weak uplink shows here too. */
function outboundLoss(statistics: Statistic[]): number {
  return findSound(statistics, 'remote-inbound-rtp')?.fractionLost ?? 0;
}

function delayMs(statistics: Statistic[]): number {
  const pairId = statistics.find(({ type }) => type === 'transport')?.selectedCandidatePairId;
  const roundTrip = statistics.find(({ id }) => id === pairId)?.currentRoundTripTime ?? 0;
  // The picture's jitter freezes when a camera is turned off. The sound's is always current.
  const jitter = findSound(statistics, 'inbound-rtp')?.jitter ?? 0;
  return (roundTrip / 2 + 2 * jitter) * 1000;
}

function findSound(statistics: Statistic[], type: string): Statistic | undefined {
  return statistics.find((statistic) => statistic.type === type && statistic.kind === 'audio');
}

function grade(loss: number, delayMs: number): Quality {
  if (loss > 0.08 || delayMs > 320) return 'poor';
  return loss > 0.02 || delayMs > 160 ? 'fair' : 'good';
}
