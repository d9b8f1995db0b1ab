import { once } from 'node:events';
import { connect, isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SetupProblem } from './setupProblem';

export const LOOPBACK = '127.0.0.1';
export const PORTS = { server: 4000, standIns: 4001, app: 8081 };

export const addressOf = (part: keyof typeof PORTS, host = 'localhost') => `http://${host}:${PORTS[part]}`;

export interface Network {
  listenHost: string;
  /** The host that the app, and links in pages and mail, use to reach this computer. */
  publicHost: string;
}

/** Loopback, unless the arguments are `--lan` or `--lan <this computer's address>`. */
export function chooseNetwork([flag, address = lanAddress()]: string[]): Network {
  if (flag === undefined) return { listenHost: LOOPBACK, publicHost: LOOPBACK };
  if (flag === '--lan' && address && isIPv4(address)) return { listenHost: '0.0.0.0', publicHost: address };
  throw new SetupProblem(
    "To let a phone in, give --lan and this computer's address, for example: npm run dev -- --lan 192.168.1.20",
  );
}

function lanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

/** Tries IPv6 too, since a browser looks there first for "localhost". */
export async function isListening(port: number): Promise<boolean> {
  const attempts = [LOOPBACK, '::1'].map(async (host) => {
    const socket = connect(port, host);
    await once(socket, 'connect');
    socket.destroy();
  });
  return (await Promise.allSettled(attempts)).some(({ status }) => status === 'fulfilled');
}

export async function requireFreePorts() {
  for (const port of Object.values(PORTS)) {
    if (!(await isListening(port))) continue;
    throw new SetupProblem(
      `Port ${port} is taken, perhaps by another "npm run dev": stop that program, which you can find with: lsof -i :${port}`,
    );
  }
}
