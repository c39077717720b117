import type { AccountSettings } from '../auth/settings.ts';
import { html, type Html } from './html.ts';
import { contactSection } from './operator.ts';

export function privacy(settings: AccountSettings): Html {
  return html`<h1>Privacy</h1>
    <p>
      Tripspan keeps what it needs to find dates for your trips. It has no advertising, analytics or
      tracking, and sells nothing.
    </p>
    <h2>What is stored</h2>
    <ul>
      <li>Your display name, language and email address. Guests have no address.</li>
      <li>If you sign in with Apple or Google, the identifier that they give for you.</li>
      <li>Your trips, and in each your marked days, note, party size and preferred dates.</li>
      <li>For each device that is signed in, a push token if you allow notifications.</li>
      <li>
        For a day at most, counts of requests by account and by network address, to stop abuse.
      </li>
    </ul>
    <p>A calendar that you import is read on your device. Only the days that you mark leave it.</p>
    <h2>Who sees it</h2>
    <p>
      The members of a trip see your name and what you enter in that trip, but never your email
      address. Anyone with a trip’s invite link sees its name, window, length and size, and may be
      able to join it.
    </p>
    <p>
      Notifications pass through Apple or Google, and email through this server’s mail provider.
      They hold a trip’s name and dates, and may name a member. A report goes to the operator, with
      your name and address.
    </p>
    <h2>Your choices</h2>
    <p>
      In <a href="/profile">Profile</a> you can change your name, turn off emails about trips,
      download your data and <a href="/delete-account">delete your account</a>. Leaving a trip
      removes what you entered in it. Everything else stays until you delete it.
    </p>
    ${contactSection(settings)}`;
}
