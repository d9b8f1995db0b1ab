import escapeHtml from 'escape-html';

/** What a mail says, before it is laid out as text and as HTML. */
export interface Letter {
  language: string;
  subject: string;
  paragraphs: string[];
  steps: string[];
  link: { label: string; url: string };
  footer: string[];
}

export function asText({ paragraphs, steps, link, footer }: Letter): string {
  const numbered = steps.map((step, index) => `${index + 1}. ${step}`).join('\n');
  return [...paragraphs, numbered, `${link.label}: ${link.url}`, footer.join('\n')]
    .filter(Boolean)
    .join('\n\n');
}

const wrapEach = (tag: string, texts: string[]) =>
  texts.map((text) => `<${tag}>${escapeHtml(text)}</${tag}>`).join('');

// Mail programs ignore style sheets, so the styles are inline.
export function asHtml({ language, subject, paragraphs, steps, link, footer }: Letter): string {
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(subject)}</title>
  </head>
  <body style="margin:0;padding:16px;background:#F7F7FB;color:#22243A;font:16px/1.5 Poppins,Arial,sans-serif">
    <div style="max-width:560px;margin:auto;background:#FFFFFF;border-radius:20px;overflow:hidden">
      <div style="padding:24px;background:#4F46C8;color:#FFFFFF">
        Hemstund
        <h1 style="margin:4px 0 0;font-size:24px;line-height:1.25">${escapeHtml(subject)}</h1>
      </div>
      <div style="padding:8px 24px 24px">
        ${wrapEach('p', paragraphs)}
        ${steps.length > 0 ? `<ol style="padding-left:24px">${wrapEach('li', steps)}</ol>` : ''}
        <a href="${escapeHtml(link.url)}" style="display:inline-block;padding:14px 28px;border-radius:26px;background:#C2451E;color:#FFFFFF;font-weight:600;text-decoration:none">${escapeHtml(link.label)}</a>
      </div>
    </div>
    <div style="color:#5C6178;font-size:14px;text-align:center">${wrapEach('p', footer)}</div>
  </body>
</html>`;
}
