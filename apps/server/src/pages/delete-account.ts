import type { AccountSettings } from '../auth/settings.ts';
import { html, type Html } from './html.ts';
import { contactSection } from './operator.ts';

export function deleteAccount(settings: AccountSettings): Html {
  return html`<h1>Delete your account</h1>
    <p>You can do this in the Tripspan app or right here in your browser.</p>
    <ol>
      <li>
        Open your profile, and sign in if you are asked to. A guest needs the device that they
        joined on.
      </li>
      <li>Choose <strong>Delete account</strong>.</li>
      <li>Type DELETE to confirm.</li>
    </ol>
    <p><a class="button" href="/profile">Open your profile</a></p>
    <h2>What is deleted</h2>
    <p>
      Your name, email address, sign-ins, push tokens, memberships, marked days and notes go at
      once, and cannot be brought back. If you used Sign in with Apple, Apple is told to end that
      link. The operator’s backups hold a copy until they are replaced.
    </p>
    <h2>What happens to your trips</h2>
    <p>
      A trip that you organize passes to the member who joined it first. If you were alone in it, it
      is deleted.
    </p>
    ${contactSection(settings)}`;
}
