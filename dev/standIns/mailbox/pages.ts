import type { FastifyInstance, FastifyRequest } from 'fastify';
import { html, sendPage } from '../page';
import type { Mailbox, ReceivedMail } from './mailbox';

export const MAILBOX_PATH = '/mail';

type MailRequest = FastifyRequest<{ Params: { index: string } }>;

export async function mailboxPages(server: FastifyInstance, { mailbox }: { mailbox: Mailbox }) {
  const mailOf = ({ params }: MailRequest) => mailbox.received()[Number(params.index)];

  server.get(MAILBOX_PATH, async (_request, reply) => {
    const rows = mailbox.received().map(mailRow).reverse();
    const empty = html`<p>No mail yet. Book a visit, then reload this page.</p>`;
    return sendPage(reply, 'Mailbox', html`${rows.length > 0 ? rows : empty}`);
  });

  server.get(`${MAILBOX_PATH}/:index`, async (request: MailRequest, reply) => {
    const mail = mailOf(request);
    if (!mail) return reply.redirect(MAILBOX_PATH);
    // The sandbox runs no script of the mail's, and lets its links open as ordinary tabs.
    return sendPage(
      reply,
      mail.subject,
      html`<p>${envelope(mail)}</p>
        <iframe
          title="The mail as HTML"
          sandbox="allow-popups allow-popups-to-escape-sandbox"
          srcdoc="${`${mail.html}<base target="_blank">`}"
        ></iframe>
        <details>
          <summary>As plain text</summary>
          <pre>${mail.text}</pre>
        </details>
        ${mail.calendar && html`<a class="row" href="${request.params.index}/hemstund.ics">Calendar file</a>`}
        <a class="row" href="${MAILBOX_PATH}">All mail</a>`,
    );
  });

  server.get(`${MAILBOX_PATH}/:index/hemstund.ics`, async (request: MailRequest, reply) => {
    const calendar = mailOf(request)?.calendar;
    return calendar
      ? reply.type('text/calendar; charset=utf-8').send(calendar)
      : reply.redirect(MAILBOX_PATH);
  });
}

function envelope({ to, receivedAt }: ReceivedMail) {
  return html`<small>To ${to}, ${receivedAt.toLocaleString('sv-SE')}</small>`;
}

function mailRow(mail: ReceivedMail, index: number) {
  return html`<a class="row" href="${MAILBOX_PATH}/${index}">${mail.subject} ${envelope(mail)}</a>`;
}
