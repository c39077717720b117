import { SignInCancelled, type AuthProvider } from '@tripspan/client';
import { random } from '../ports/common';

const AUTHORIZE = 'https://accounts.google.com/o/oauth2/v2/auth';
const CLOSED_POLL_MS = 400;

/** What `google-return.html` passes on from the window that the user signed in with. */
function answerFrom(popup: Window, state: string): Promise<URLSearchParams> {
  const answers = new BroadcastChannel('google-sign-in');
  let poll: ReturnType<typeof setInterval>;
  return new Promise<URLSearchParams>((resolve, reject) => {
    answers.onmessage = ({ data }: MessageEvent<string>) => {
      const answer = new URLSearchParams(data);
      if (answer.get('state') === state) resolve(answer);
    };
    // The window closes itself as it answers, so one more round is left for the answer to arrive.
    let wasClosed = false;
    poll = setInterval(() => {
      if (wasClosed) reject(new SignInCancelled());
      wasClosed = popup.closed;
    }, CLOSED_POLL_MS);
  }).finally(() => {
    clearInterval(poll);
    answers.close();
  });
}

/** OpenID Connect in a window. Google's script gives an ID token only to a button that it draws. */
export function googleProvider(clientId: string): AuthProvider {
  return {
    async signIn() {
      const state = random.id();
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: `${location.origin}/google-return.html`,
        response_type: 'id_token',
        scope: 'openid email profile',
        prompt: 'select_account',
        nonce: random.id(),
        state,
      });
      const popup = window.open(`${AUTHORIZE}?${query}`, 'google', 'popup,width=480,height=640');
      if (!popup) throw new Error('The browser blocked Google’s sign-in window');

      const answer = await answerFrom(popup, state);
      const token = answer.get('id_token');
      if (token) return { provider: 'google', token };
      if (answer.get('error') === 'access_denied') throw new SignInCancelled();
      throw new Error(`Google refused the sign-in: ${answer.get('error')}`);
    },
  };
}
