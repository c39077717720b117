import type { AccountSettings } from '../auth/settings.ts';
import { html, type Html } from './html.ts';
import { contactSection } from './operator.ts';

export function terms(settings: AccountSettings): Html {
  return html`<h1>Terms</h1>
    <p>By signing in or joining a trip, you agree to these terms.</p>
    <h2>Be good company</h2>
    <p>
      Other people see the names and notes that you write. Abusive, hateful, sexual or unlawful
      content is not tolerated. Don’t harass or impersonate anyone, join trips that you were not
      invited to, or disrupt the service.
    </p>
    <h2>If someone isn’t</h2>
    <p>
      You can leave a trip at any time, and its organizer can remove a member.
      ${settings.contactEmail && 'Report, in the trip’s menu, tells the operator.'} The operator may
      remove content and accounts that break these terms.
    </p>
    <h2>Your content</h2>
    <p>
      What you enter stays yours. You allow it to be stored and shown to the members of your trips,
      as the <a href="/privacy">privacy page</a> describes.
    </p>
    <h2>No warranty</h2>
    <p>
      Tripspan is provided as it is, and may change or stop. Check dates with your group before you
      book. As far as the law allows, the operator is not liable for losses from using it.
    </p>
    ${contactSection(settings)}`;
}
