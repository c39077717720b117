import type { AccountSettings } from '../auth/settings.ts';
import { html, type Html } from './html.ts';

export function contactSection({ operatorName, contactEmail }: AccountSettings): Html {
  return html`<h2>Contact</h2>
    <p>
      ${operatorName ? `This Tripspan server is run by ${operatorName}.` : 'Tripspan is open-source software, and whoever runs this server is responsible for it.'}
      ${contactEmail ? html`Write to <a href="mailto:${contactEmail}">${contactEmail}</a>.` : 'Ask the person who invited you how to reach them.'}
    </p>`;
}
