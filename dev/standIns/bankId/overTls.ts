import Fastify from 'fastify';
import { generate } from 'selfsigned';
import { BANKID_API_PATH, bankIdApi } from './api';
import type { BankIdStandIn } from './orders';

const KEY = { keyType: 'ec', algorithm: 'sha256' } as const;

/** A new root, and the certificates that it has issued to a loopback server and to a client. */
export async function generateCertificates() {
  const named = (value: string) => [{ name: 'commonName', value }];
  const root = await generate(named('Root'), {
    ...KEY,
    extensions: [{ name: 'basicConstraints', cA: true }],
  });

  async function issue(name: string) {
    const issued = await generate(named(name), {
      ...KEY,
      ca: { key: root.private, cert: root.cert },
      extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
    });
    return { key: issued.private, cert: issued.cert };
  }

  return { ca: root.cert, server: await issue('Server'), client: await issue('Clinic') };
}

/** Serves a stand-in's orders as BankID does: over TLS, and only to a client with a certificate. */
export async function serveOverMutualTls(bankId: BankIdStandIn) {
  const { ca, server: certificate, client } = await generateCertificates();
  const server = Fastify({ https: { ...certificate, ca, requestCert: true }, forceCloseConnections: true });
  const origin = await server.register(bankIdApi, { bankId }).listen({ host: '127.0.0.1', port: 0 });
  return { apiUrl: origin + BANKID_API_PATH, tls: { ca, ...client }, close: () => server.close() };
}
