// One server as a process of its own, so that a test can kill it. The parent sets and moves its clock.
import { createBankIdClient } from '../../server/src/auth/bankIdClient';
import { createSmtpMailer } from '../../server/src/mail/mailer';
import { createGatewayClient } from '../../server/src/payments/gatewayClient';
import { createTestClock } from './clock';
import { startTestServer } from './server';

const { databaseUrl, now, services, settings } = JSON.parse(process.argv[2]);
const clock = createTestClock({ start: now, running: true });
const clients = {
  eid: createBankIdClient(services.bankId),
  gateway: createGatewayClient(services.gateway),
  mailer: createSmtpMailer(services.smtp),
};

process.on('disconnect', () => process.exit());
process.on('message', (nowMs: number) => {
  clock.advance(nowMs - clock.now().getTime());
  process.send('set');
});

const { url } = await startTestServer({
  databaseUrl,
  clock,
  clients,
  settings: { ...settings, log: { level: 'warn', stream: process.stderr } },
  live: true,
});
process.send(url);
