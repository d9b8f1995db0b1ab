// One server as a process of its own, so that a test can kill it. The parent sets and moves its clock.
import { createClients } from '../../server/src/clients';
import { createTestClock } from './clock';
import { startTestServer } from './server';

const { databaseUrl, now, services, settings } = JSON.parse(process.argv[2]);
const clock = createTestClock({ start: now, running: true });

process.on('disconnect', () => process.exit());
process.on('message', (nowMs: number) => {
  clock.advance(nowMs - clock.now().getTime());
  process.send('set');
});

const { url } = await startTestServer({
  databaseUrl,
  clock,
  clients: createClients(services),
  settings: { ...settings, log: { level: 'warn', stream: process.stderr } },
  live: true,
});
process.send(url);
