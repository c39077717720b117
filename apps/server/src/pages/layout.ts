import { html, type Html } from './html.ts';

export const STYLESHEET_PATH = '/pages.css';

export const STYLESHEET = `
:root { color-scheme: light dark; }
body {
  max-width: 40rem; margin: 0 auto; padding: 1rem 1rem 3rem; overflow-wrap: anywhere;
  font: 1rem/1.6 system-ui, sans-serif;
  background: light-dark(#faf7f0, #14181f); color: light-dark(#1f2733, #ece9e1);
}
h1, h2, header a { font-family: Fraunces, Georgia, serif; font-weight: 600; line-height: 1.2; }
h1 { margin-top: 0; font-size: 2rem; }
h2 { margin: 2rem 0 0.5rem; font-size: 1.25rem; }
a { color: light-dark(#0b6560, #6fd0c2); }
header a, nav a { display: inline-block; padding: 0.625rem 0; }
header a { margin-bottom: 0.5rem; font-size: 1.375rem; text-decoration: none; }
main {
  padding: clamp(1rem, 5vw, 2rem); border: 1px solid light-dark(#e4dfd3, #2b323d); border-radius: 18px;
  background: light-dark(#fff, #1d232c);
}
li + li { margin-top: 0.375rem; }
nav { display: flex; flex-wrap: wrap; gap: 0 1.5rem; margin-top: 0.75rem; }
.button {
  display: inline-block; padding: 0.75rem 1.25rem; border-radius: 14px; font-weight: 600; text-decoration: none;
  background: light-dark(#0b6560, #6fd0c2); color: light-dark(#fff, #14181f);
}
`;

export function layout(title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Tripspan</title>
        <link rel="icon" href="/icon.svg" type="image/svg+xml" />
        <link rel="stylesheet" href="${STYLESHEET_PATH}" />
      </head>
      <body>
        <header><a href="/">Tripspan</a></header>
        <main>${content}</main>
        <nav aria-label="About Tripspan">
          <a href="/privacy">Privacy</a>
          <a href="/terms">Terms</a>
          <a href="/delete-account">Delete your account</a>
        </nav>
      </body>
    </html>`.markup;
}
