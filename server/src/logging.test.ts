import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { TEST_LOGINS } from '../../dev/testLogins';
import { REASON, startClinic } from '../../test/support/clinic';

const MESSAGE = 'The ointment made my skin worse.';
const { personalNumber } = TEST_LOGINS.patient;

test('a database error is logged without the reason, message or personal number that it quotes', async ({
  onTestFinished,
}) => {
  const lines = [];
  const clinic = await startClinic({
    settings: { log: { level: 'trace', stream: { write: (line) => lines.push(line) } } },
  });
  onTestFinished(clinic.close);
  const [patient, coordinator] = [await clinic.patient({ personalNumber }), await clinic.coordinator()];
  const slot = await clinic.slot(await clinic.specialist());

  // These make PostgreSQL itself quote the text, on top of Drizzle quoting the parameters.
  await clinic.db.$client.query(`
    alter table visits add check (reason::int > 0);
    alter table messages add check (body::int > 0);
    alter table users add check (personal_number::uuid is null) not valid`);

  const thread = { id: randomUUID(), subject: 'Ointment', message: { id: randomUUID(), body: MESSAGE } };
  const replies = [
    await patient.send('POST /visits', { body: { slotId: slot.id, reason: REASON } }),
    await patient.send('POST /threads', { body: thread }),
    await patient.send('PUT /me/profile', { body: { email: 'alva@example.com' } }),
  ];
  await coordinator.send('POST /patients/search', { body: { personalNumber }, query: { personalNumber } });

  for (const reply of replies)
    expect(await reply.json()).toEqual({ code: 'server_fault', message: 'The server failed.' });
  const failures = lines.map((line) => JSON.parse(line)).filter(({ msg }) => msg === 'request failed');
  expect(failures.map(({ err }) => err.cause.code)).toEqual(['22P02', '22P02', '22P02']);
  for (const secret of [REASON, MESSAGE, personalNumber, patient.token])
    expect(lines.join()).not.toContain(secret);
});
