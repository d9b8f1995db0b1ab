import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createBankIdStandIn } from '../../../dev/standIns/bankId/orders';
import { generateCertificates, serveOverMutualTls } from '../../../dev/standIns/bankId/overTls';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createBankIdClient } from './bankIdClient';

const bankId = createBankIdStandIn({ now: () => new Date('2027-03-01T09:00Z') });
const { apiUrl, tls, close } = await serveOverMutualTls(bankId);
const stranger = await generateCertificates();
const client = createBankIdClient({ apiUrl, tls });
const endUserIp = '192.0.2.7';

afterEach(() => {
  bankId.setFaults({ error: null });
  bankId.waiting().forEach(({ orderRef }) => bankId.protocol.cancel(orderRef));
});
afterAll(close);

describe('over mutual TLS', () => {
  test('follows an order from its start to the whole proof', async () => {
    const { orderRef, autoStartToken } = await client.start({ endUserIp, returnUrl: 'hemstund://back' });
    expect(bankId.waiting()).toMatchObject([{ orderRef, endUserIp, returnUrl: 'hemstund://back' }]);
    expect(await client.collect(orderRef)).toEqual({ status: 'pending', hintCode: 'outstandingTransaction' });

    bankId.approve(autoStartToken, TEST_LOGINS.secondPatient);

    expect(await client.collect(orderRef)).toMatchObject({
      status: 'complete',
      completionData: {
        user: { personalNumber: TEST_LOGINS.secondPatient.personalNumber, surname: 'Åkerlund' },
        signature: expect.any(String),
        ocspResponse: expect.any(String),
      },
    });
    await expect(client.collect(orderRef)).rejects.toMatchObject({ errorCode: 'invalidParameters' });
  });

  test('cancels an order', async () => {
    const { orderRef } = await client.start({ endUserIp });
    await client.cancel(orderRef);
    expect(bankId.waiting()).toEqual([]);
  });

  test('passes on a hint that it has never heard of', async () => {
    const { orderRef, autoStartToken } = await client.start({ endUserIp });
    bankId.fail(autoStartToken, 'inventedNextYear');
    expect(await client.collect(orderRef)).toEqual({ status: 'failed', hintCode: 'inventedNextYear' });
  });

  test('refuses a proof without a whole personal number', async () => {
    const { orderRef, autoStartToken } = await client.start({ endUserIp });
    bankId.approve(autoStartToken, { ...TEST_LOGINS.patient, personalNumber: '' });
    await expect(client.collect(orderRef)).rejects.toThrow('personalNumber');
  });

  test.each([
    [400, 'alreadyInProgress'],
    [503, 'maintenance'],
    [403, undefined],
  ])('reports the answer %i %s', async (status, errorCode) => {
    bankId.setFaults({ error: { status, errorCode } });
    await expect(client.start({ endUserIp })).rejects.toMatchObject({ httpStatus: status, errorCode });
  });

  test.each([
    ['to a server under another root', { ...tls, ca: stranger.ca }],
    ['without a certificate', { ca: tls.ca }],
    ['with a certificate from another root', { ...tls, ...stranger.client }],
  ])('no order is made %s', async (_case, otherTls) => {
    await expect(createBankIdClient({ apiUrl, tls: otherTls }).start({ endUserIp })).rejects.toThrow(
      'fetch failed',
    );
    expect(bankId.waiting()).toEqual([]);
  });
});

test('opens the BankID app unless told otherwise', () => {
  expect(client.launchUrl('abc', 'computer')).toBe('bankid:///?autostarttoken=abc');
  expect(client.launchUrl('abc', 'mobile')).toBe('https://app.bankid.com/?autostarttoken=abc');
});
