import { createHmac, randomUUID } from 'node:crypto';
import type { EidOrder, EidPerson, EidProgress } from '../../../server/src/auth/eid';
import type { Clock } from '../../../server/src/clock';

const START_WITHIN_MS = 30_000;
const FINISH_WITHIN_MS = 180_000;
const RESULT_KEPT_MS = { complete: 180_000, failed: 300_000 };
const QR_FRESH_SECONDS = 5;

export interface Order extends EidOrder {
  endUserIp: string;
  returnUrl?: string;
  createdAtMs: number;
  /** How the e-ID app picked the order up, once it has. */
  startedBy?: 'autostart' | 'qr';
  progress: EidProgress;
  changedAtMs: number;
}

interface BankIdFaults {
  /** Every call is answered with this error. */
  error: { status: number; errorCode?: string } | null;
}

export type BankIdStandIn = ReturnType<typeof createBankIdStandIn>;

/** BankID's orders. Tests and pages name one by its autostart token, its launch address or its QR code's text. */
export function createBankIdStandIn(clock: Clock) {
  const orders = new Map<string, Order>();
  const faults: BankIdFaults = { error: null };
  const nowMs = () => clock.now().getTime();

  function expire(order: Order) {
    const deadlineMs = order.createdAtMs + (order.startedBy ? FINISH_WITHIN_MS : START_WITHIN_MS);
    if (order.progress.status === 'pending' && nowMs() >= deadlineMs) {
      order.progress = { status: 'failed', hintCode: order.startedBy ? 'expiredTransaction' : 'startFailed' };
      order.changedAtMs = deadlineMs;
    }
    const { status } = order.progress;
    if (status !== 'pending' && nowMs() >= order.changedAtMs + RESULT_KEPT_MS[status]) {
      orders.delete(order.orderRef);
    }
  }

  function waiting(): Order[] {
    orders.forEach(expire);
    return [...orders.values()].filter((order) => order.progress.status === 'pending');
  }

  function showsQr(order: Order, text: string): boolean {
    const seconds = text.split('.')[2] ?? '';
    const code = createHmac('sha256', order.qrStartSecret).update(seconds).digest('hex');
    const isFresh = Math.abs((nowMs() - order.createdAtMs) / 1000 - Number(seconds)) <= QR_FRESH_SECONDS;
    return (
      text === `bankid.${order.qrStartToken}.${seconds}.${code}` && (isFresh || order.startedBy === 'qr')
    );
  }

  function find(name: string): Order | undefined {
    return waiting().find((order) => name.endsWith(order.autoStartToken) || showsQr(order, name));
  }

  function advance(name: string, progress: EidProgress): Order {
    const order = find(name);
    if (!order) throw new Error(`No e-ID order is waiting for ${name}`);
    order.startedBy ??= name.endsWith(order.autoStartToken) ? 'autostart' : 'qr';
    return Object.assign(order, { progress, changedAtMs: nowMs() });
  }

  function create(request: Pick<Order, 'endUserIp' | 'returnUrl'>): EidOrder {
    const tokens = {
      orderRef: randomUUID(),
      autoStartToken: randomUUID(),
      qrStartToken: randomUUID(),
      qrStartSecret: randomUUID(),
    };
    const progress: EidProgress = { status: 'pending', hintCode: 'outstandingTransaction' };
    orders.set(tokens.orderRef, {
      ...request,
      ...tokens,
      progress,
      createdAtMs: nowMs(),
      changedAtMs: nowMs(),
    });
    return tokens;
  }

  function collect(orderRef: string): EidProgress | undefined {
    orders.forEach(expire);
    const progress = orders.get(orderRef)?.progress;
    if (progress?.status !== 'pending') orders.delete(orderRef);
    return progress;
  }

  return {
    /** What the relying party's three calls do. */
    protocol: { create, collect, cancel: (orderRef: string) => orders.delete(orderRef) },
    faults,
    setFaults: (changes: Partial<BankIdFaults>) => Object.assign(faults, changes),
    waiting,
    find,
    /** The person opens the e-ID app, or scans the code, and has yet to confirm. */
    open: (name: string, hintCode = 'userSign') => advance(name, { status: 'pending', hintCode }),
    approve: (name: string, person: EidPerson, risk = 'low') => advance(name, completed(person, risk)),
    cancel: (name: string) => advance(name, { status: 'failed', hintCode: 'userCancel' }),
    fail: (name: string, hintCode = 'certificateErr') => advance(name, { status: 'failed', hintCode }),
  };
}

function completed({ personalNumber, givenName, surname }: EidPerson, risk: string): EidProgress {
  const user = { personalNumber, givenName, surname, name: `${givenName} ${surname}` };
  return {
    status: 'complete',
    completionData: {
      user,
      device: { ipAddress: '127.0.0.1' },
      bankIdIssueDate: '2026-04-01Z',
      signature: btoa('Signed by the stand-in'),
      ocspResponse: btoa('Checked by the stand-in'),
      risk,
    },
  };
}
