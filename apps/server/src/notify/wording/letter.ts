import type { Locale } from '@tripspan/core';
import { html } from '../../pages/html.ts';

interface Link {
  label: string;
  url: string;
}

/** What a mail says, from which both its HTML and its plain text are set. */
export interface Letter {
  locale: Locale;
  subject: string;
  heading: string;
  code?: string;
  paragraphs: string[];
  action?: Link;
  footnote: string;
  footnoteLink?: Link;
}

export function asText({
  heading,
  code,
  paragraphs,
  action,
  footnote,
  footnoteLink,
}: Letter): string {
  const spelledOut = (link?: Link) => link && `${link.label}: ${link.url}`;
  return [heading, code, ...paragraphs, spelledOut(action), footnote, spelledOut(footnoteLink)]
    .filter(Boolean)
    .join('\n\n');
}

// Mail programs drop style sheets and web fonts, so every style is inline.
const SERIF = 'font-family:Fraunces,Georgia,serif;font-weight:600';
const STYLES = {
  page: 'margin:0;padding:32px 16px;background:#FAF7F0;color:#1F2733;font:16px/1.5 system-ui,Helvetica,Arial,sans-serif',
  column: 'max-width:480px;margin:0 auto;overflow-wrap:anywhere',
  brand: `margin:0 0 16px;font-size:20px;color:#0B6560;${SERIF}`,
  card: 'padding:24px;background:#FFFFFF;border:1px solid #E4DFD3;border-radius:18px',
  heading: `margin:0;font-size:26px;line-height:1.2;${SERIF}`,
  code: 'margin:16px 0 0;padding:16px;background:#DCEEE8;border-radius:14px;font-size:32px;font-weight:600;letter-spacing:6px;text-align:center',
  paragraph: 'margin:12px 0 0',
  button:
    'display:inline-block;margin-top:20px;padding:12px 20px;background:#0B6560;border-radius:14px;color:#FFFFFF;font-weight:600;text-decoration:none',
  footnote: 'margin:16px 0 0;font-size:13px;color:#5A6270',
  link: 'color:#0B6560',
};

export function asHtml({
  locale,
  subject,
  heading,
  code,
  paragraphs,
  action,
  footnote,
  footnoteLink,
}: Letter): string {
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.page}">
        <div style="${STYLES.column}">
          <p style="${STYLES.brand}">Tripspan</p>
          <div style="${STYLES.card}">
            <h1 style="${STYLES.heading}">${heading}</h1>
            ${code && html`<p style="${STYLES.code}">${code}</p>`}
            ${paragraphs.map((text) => html`<p style="${STYLES.paragraph}">${text}</p>`)}
            ${action && html`<a href="${action.url}" style="${STYLES.button}">${action.label}</a>`}
          </div>
          <p style="${STYLES.footnote}">
            ${footnote}
            ${footnoteLink && html`<a href="${footnoteLink.url}" style="${STYLES.link}">${footnoteLink.label}</a>`}
          </p>
        </div>
      </body>
    </html>`.markup;
}
