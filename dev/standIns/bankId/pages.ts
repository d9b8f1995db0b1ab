import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import { TEST_LOGINS, type TestLogin } from '../../testLogins';
import { html, sendPage } from '../page';
import type { BankIdStandIn, Order } from './orders';

export const BANKID_APP_PATH = '/eid/app';
export const BANKID_SCAN_PATH = '/eid/scan';
const REFRESH_SECONDS = 2;

const logins = Object.values(TEST_LOGINS);
const launchQuery = z.object({ autostarttoken: z.string().catch('') });
const answerForm = z.object({ answer: z.string() });

/** Takes the place of the e-ID app. */
export async function bankIdPages(server: FastifyInstance, { bankId }: { bankId: BankIdStandIn }) {
  function finish(token: string, answer: string): Order {
    const person = logins.find((login) => login.personalNumber === answer);
    if (person) return bankId.approve(token, person);
    return answer === 'cancel' ? bankId.cancel(token) : bankId.fail(token);
  }

  server.get(BANKID_APP_PATH, async (request, reply) => {
    const token = launchQuery.parse(request.query).autostarttoken;
    if (!bankId.find(token)) return sendEnded(reply);
    bankId.open(token);
    return sendPage(
      reply,
      'Test e-ID: who are you?',
      html`<form method="post">
        ${logins.map(loginButton)}
        <h2>Or end the sign-in</h2>
        <button name="answer" value="cancel">Cancel</button>
        <button name="answer" value="fail">Fail</button>
      </form>`,
    );
  });

  server.post(BANKID_APP_PATH, async (request, reply) => {
    const token = launchQuery.parse(request.query).autostarttoken;
    if (!bankId.find(token)) return sendEnded(reply);
    const { returnUrl } = finish(token, answerForm.parse(request.body).answer);
    if (returnUrl) return reply.redirect(returnUrl, 303);
    return sendPage(
      reply,
      'Done',
      html`<p>Close this page and go back to Hemstund.</p>
        <script>
          window.close();
        </script>`,
    );
  });

  server.get(BANKID_SCAN_PATH, async (_request, reply) => {
    const links = bankId.waiting().reverse().map(orderLink);
    const empty = html`<p>No sign-in is waiting. Start one in Hemstund and it shows here.</p>`;
    reply.header('refresh', REFRESH_SECONDS);
    return sendPage(reply, 'Test e-ID: scan a QR code', html`${links.length > 0 ? links : empty}`);
  });
}

function loginButton({ personalNumber, givenName, surname, about }: TestLogin) {
  return html`<button name="answer" value="${personalNumber}">
    ${givenName} ${surname} <small>${about}</small>
  </button>`;
}

function orderLink({ autoStartToken, createdAtMs, endUserIp }: Order) {
  return html`<a class="row" href="${BANKID_APP_PATH}?autostarttoken=${autoStartToken}">
    Scan <small>Shown at ${new Date(createdAtMs).toLocaleTimeString('sv-SE')} on ${endUserIp}</small>
  </a>`;
}

function sendEnded(reply: FastifyReply) {
  return sendPage(
    reply.code(404),
    'This sign-in has ended',
    html`<p>Go back to Hemstund and start again.</p>`,
  );
}
