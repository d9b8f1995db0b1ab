import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

/** Text that is already safe to send as HTML. */
class Markup {
  constructor(readonly source: string) {}
}

type Fragment = Markup | string | number | false | undefined | Fragment[];

function render(fragment: Fragment): string {
  if (fragment instanceof Markup) return fragment.source;
  if (Array.isArray(fragment)) return fragment.map(render).join('');
  if (fragment === false || fragment === undefined) return '';
  return escapeHtml(String(fragment));
}

/** A template that escapes every value, except those that it made itself. */
export function html(strings: TemplateStringsArray, ...values: Fragment[]): Markup {
  return new Markup(strings.map((text, index) => text + render(values[index])).join(''));
}

const STYLE = new Markup(`
  :root { color-scheme: light dark; --accent: light-dark(#0b5c63, #7fd6dd); --line: light-dark(#c9d1d3, #46525a); }
  * { box-sizing: border-box; }
  body { max-width: 34rem; margin: 0 auto; padding: 1.25rem; font: 1rem/1.5 system-ui, sans-serif;
    background: light-dark(#f3f6f6, #14191c); overflow-wrap: anywhere; }
  header, small { display: block; font-size: 0.875rem; font-weight: 400; color: light-dark(#4d5a5e, #a9b6ba); }
  h1 { margin: 0.25rem 0 1rem; font-size: 1.5rem; line-height: 1.25; }
  h2 { margin: 1.5rem 0 0.5rem; font-size: 1.125rem; }
  a { color: var(--accent); }
  pre { white-space: pre-wrap; font: inherit; }
  iframe { width: 100%; height: 75vh; border: 1px solid var(--line); border-radius: 0.5rem; background: white; }
  summary { padding: 0.75rem 0; cursor: pointer; }
  button, select, .row { display: block; width: 100%; min-height: 3rem; margin: 0.5rem 0; padding: 0.625rem 1rem;
    border: 1px solid var(--line); border-radius: 0.5rem; background: light-dark(white, #1f272b);
    color: inherit; font: inherit; font-weight: 600; text-align: left; text-decoration: none; }
  button:hover, a.row:hover { border-color: var(--accent); cursor: pointer; }
  button.main { background: var(--accent); color: light-dark(white, #14191c); text-align: center; }
  [role='alert'] { padding: 0.75rem 1rem; border-radius: 0.5rem; background: #fceae8; color: #8c1d18; }
`);

export function sendPage(reply: FastifyReply, title: string, body: Markup) {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <header>Hemstund development stand-in</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page.source);
}
