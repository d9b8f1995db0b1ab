import { afterAll, expect, test } from 'vitest';
import { startStandIns } from '.';
import { TEST_LOGINS } from '../testLogins';

let nowMs = Date.parse('2027-03-01T09:00Z');
const { url, clients, gateway, close } = await startStandIns({ clock: { now: () => new Date(nowMs) } });
const returnUrl = 'hemstund://back';

const read = async (address) => (await fetch(address)).text();
const submit = (address, form) =>
  fetch(address, { method: 'POST', body: new URLSearchParams(form), redirect: 'manual' });

afterAll(close);

test('the e-ID page signs a test login in, and returns to the app', async () => {
  const order = await clients.eid.start({ endUserIp: '127.0.0.1', returnUrl });
  const page = clients.eid.launchUrl(order.autoStartToken);
  expect(await read(`${url}/eid/scan`)).toContain(order.autoStartToken);
  expect(await read(page)).toContain('Elin Sandberg');

  const answer = await submit(page, { answer: TEST_LOGINS.patient.personalNumber });

  expect(answer.headers.get('location')).toBe(returnUrl);
  expect(await clients.eid.collect(order.orderRef)).toMatchObject({ status: 'complete' });
  expect(await read(page)).toContain('This sign-in has ended');
});

test('an order ends after 30 seconds unopened, and after 3 minutes unconfirmed', async () => {
  const unopened = await clients.eid.start({ endUserIp: '127.0.0.1' });
  const opened = await clients.eid.start({ endUserIp: '127.0.0.1' });
  await read(clients.eid.launchUrl(opened.autoStartToken));

  nowMs += 29_999;
  expect(await clients.eid.collect(unopened.orderRef)).toMatchObject({ status: 'pending' });
  nowMs += 1;
  expect(await clients.eid.collect(unopened.orderRef)).toEqual({ status: 'failed', hintCode: 'startFailed' });
  expect(await clients.eid.collect(opened.orderRef)).toEqual({ status: 'pending', hintCode: 'userSign' });
  nowMs += 150_000;
  expect(await clients.eid.collect(opened.orderRef)).toEqual({
    status: 'failed',
    hintCode: 'expiredTransaction',
  });
});

test('the payment page stays after a decline, and takes only late money once cancelled', async () => {
  const request = {
    id: 'one',
    amountOre: 35_000,
    language: 'en',
    returnUrl,
    callbackUrl: `${url}/nobody-listens`,
  };
  const { pageUrl } = await clients.gateway.open(request);

  await submit(pageUrl, { choice: 'decline' });
  expect(await read(pageUrl)).toContain('The card was declined');

  await clients.gateway.cancel('one');
  await submit(pageUrl, { choice: 'pay' });
  expect(gateway.books()).toMatchObject([{ status: 'cancelled', keptOre: 0 }]);

  const late = await submit(pageUrl, { choice: 'payLate' });
  expect(late.headers.get('location')).toBe(returnUrl);
  expect(gateway.books()).toMatchObject([{ status: 'paid', keptOre: 35_000 }]);
});

test('the mailbox shows a mail as text, whatever it holds', async () => {
  const markup = '"><img src=x>';
  await clients.mailer.send({
    to: 'elin@example.com',
    subject: markup,
    text: markup,
    html: markup,
    messageId: '<one@hemstund.example>',
    calendar: { method: 'REQUEST', content: 'BEGIN:VCALENDAR' },
  });

  for (const page of [await read(`${url}/mail`), await read(`${url}/mail/0`)]) {
    expect(page).toContain('&quot;&gt;&lt;img src=x&gt;');
    expect(page).not.toContain('<img');
  }
  expect(await read(`${url}/mail/0/hemstund.ics`)).toBe('BEGIN:VCALENDAR');
});
