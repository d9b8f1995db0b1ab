import { randomUUID } from 'node:crypto';
import type { Checkout, CheckoutRequest, Refund } from '../../../server/src/payments/gateway';

const CALLBACK_TIMEOUT_MS = 10_000;

export type KeptCheckout = Checkout & CheckoutRequest;

export interface GatewayFaults {
  /** `down` does nothing. The last two do the work, then drop the connection or never answer. */
  api: 'up' | 'down' | 'losesReplies' | 'timesOut';
  /** How many times each change is called back. */
  callbacks: number;
  /** What becomes of a new refund. */
  refunds: Refund['status'];
}

export type GatewayStandIn = ReturnType<typeof createGatewayStandIn>;

/** The gateway's books. Tests and pages name a checkout by its id or page address, and await its callbacks. */
export function createGatewayStandIn(pageUrlOf: (reference: string) => string) {
  const checkouts = new Map<string, KeptCheckout>();
  const faults: GatewayFaults = { api: 'up', callbacks: 1, refunds: 'succeeded' };

  function find(name: string): KeptCheckout | undefined {
    return checkouts.get(name) ?? [...checkouts.values()].find(({ reference }) => name.endsWith(reference));
  }

  async function callBack({ id, callbackUrl }: KeptCheckout) {
    for (let sent = 0; sent < faults.callbacks; sent++) {
      await fetch(callbackUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ id }),
        signal: AbortSignal.timeout(CALLBACK_TIMEOUT_MS),
      })
        .then((response) => response.arrayBuffer())
        // A payment stands whether or not anyone hears of it.
        .catch(() => undefined);
    }
  }

  async function change(name: string, from: Checkout['status'][], changes: Partial<Checkout>) {
    const checkout = find(name);
    if (!checkout) throw new Error(`The gateway has no checkout ${name}`);
    if (!from.includes(checkout.status)) return false;
    await callBack(Object.assign(checkout, changes));
    return true;
  }

  function open(request: CheckoutRequest & Pick<Checkout, 'currency'>): KeptCheckout {
    const reference = randomUUID();
    const checkout = checkouts.get(request.id) ?? {
      ...request,
      reference,
      pageUrl: pageUrlOf(reference),
      status: 'open',
      declined: false,
      refunds: [],
    };
    checkouts.set(request.id, checkout);
    return checkout;
  }

  function close(checkout: KeptCheckout) {
    if (checkout.status === 'open') checkout.status = 'cancelled';
  }

  function refund({ status, refunds }: KeptCheckout, key: string) {
    if (refunds.some((attempt) => attempt.key === key)) return;
    const hasMoney = status === 'paid' && refunds.every((attempt) => attempt.status === 'failed');
    refunds.push({ key, status: hasMoney ? faults.refunds : 'failed' });
  }

  async function settleRefunds(status: 'succeeded' | 'failed') {
    for (const checkout of checkouts.values()) {
      const pending = checkout.refunds.find((attempt) => attempt.status === 'pending');
      if (!pending) continue;
      pending.status = status;
      await callBack(checkout);
    }
  }

  return {
    /** What the clinic's calls do. */
    protocol: { open, lookUp: (id: string) => checkouts.get(id), close, refund },
    faults,
    setFaults: (changes: Partial<GatewayFaults>) => Object.assign(faults, changes),
    find,
    /** Every checkout, oldest first, with what the payer is out of pocket for it. */
    books: () =>
      [...checkouts.values()].map((kept) => ({ ...structuredClone(kept), keptOre: keptOre(kept) })),
    /** Like the next two, answers false and does nothing if the checkout is no longer open. */
    pay: (name: string) => change(name, ['open'], { status: 'paid', declined: false }),
    decline: (name: string) => change(name, ['open'], { declined: true }),
    cancel: (name: string) => change(name, ['open'], { status: 'cancelled' }),
    /** The money lands even if the checkout has been cancelled. */
    payLate: (name: string) => change(name, ['open', 'cancelled'], { status: 'paid', declined: false }),
    /** Ends every pending refund. */
    settleRefunds,
    clear: () => checkouts.clear(),
  };
}

function keptOre({ status, refunds, amountOre }: Checkout): number {
  return status === 'paid' && !refunds.some((refund) => refund.status === 'succeeded') ? amountOre : 0;
}
