import type { FastifyPluginAsync } from 'fastify';
import { SAMPLE_AGREEMENT } from './sampleClinic/people';
import { BANKID_SCAN_PATH } from './standIns/bankId/pages';
import { BOOKS_PATH } from './standIns/gateway/booksPage';
import { MAILBOX_PATH } from './standIns/mailbox/pages';
import { html, sendPage } from './standIns/page';
import { TEST_LOGINS, type TestLogin } from './testLogins';

/** The stand-ins' front page: where everything is, who can sign in, and a way to start over. */
export function frontPage(appUrl: string, reset: () => Promise<void>): FastifyPluginAsync {
  const contents = html`
    <a class="row" href="${appUrl}" target="_blank"
      >Open Hemstund <small>Each tab can be a different person</small></a
    >
    <a class="row" href="${MAILBOX_PATH}"
      >Mailbox <small>Everything that the clinic has sent since the start</small></a
    >
    <a class="row" href="${BANKID_SCAN_PATH}"
      >Scan a QR code <small>Finishes a sign-in on another device</small></a
    >
    <a class="row" href="${BOOKS_PATH}"
      >Payments <small>The gateway's books, and ways to make it fail</small></a
    >
    <h2>Agreement code</h2>
    <p>${SAMPLE_AGREEMENT.code} <small>Bills ${SAMPLE_AGREEMENT.partner} instead of a card</small></p>
    <h2>Test logins</h2>
    <p>In Hemstund, choose “Sign in with e-ID” and then one of these.</p>
    <ul>
      ${Object.values(TEST_LOGINS).map(loginItem)}
    </ul>
    <h2>Start over</h2>
    <form method="post" action="/reset">
      <button>
        Reset the sample clinic <small>Signs everyone out, and deletes all visits, messages and mail</small>
      </button>
    </form>
  `;

  return async (server) => {
    server.get('/', async (_request, reply) => sendPage(reply, 'The sample clinic', contents));

    server.post('/reset', async ({ headers, host }, reply) => {
      const back = html`<a class="row" href="/">To the front page</a>`;
      if (headers.origin && headers.origin !== `http://${host}`) {
        return sendPage(reply.code(403), 'Another site cannot reset the sample clinic', back);
      }
      await reset();
      return sendPage(reply, 'The sample clinic is as new', back);
    });
  };
}

function loginItem({ givenName, surname, about, personalNumber }: TestLogin) {
  return html`<li>${givenName} ${surname}, ${personalNumber} <small>${about}</small></li>`;
}
