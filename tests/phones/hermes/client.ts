import { createClient } from '@tripspan/client';
import { commonPorts } from '../../../apps/app/src/platform/ports/common.ts';
import { TODAY, trip } from './trip.ts';

const nothing = () => () => {};

/** The VM has no network and no disk, so the answers are canned and the records are in memory. */
function cannedPorts(onBatch) {
  const records = new Map();
  let token = null;
  const read = (key) => records.get(key) && JSON.parse(records.get(key));
  const user = { id: 'u_Ana', displayName: 'Ana', authProvider: 'email', locale: 'en' };
  const answers = {
    'GET /config': { signIn: { email: 'mail' }, push: {} },
    'POST /auth/email/verify': { token: 'proof' },
    'POST /auth/exchange': { sessionToken: 'token', user },
    'GET /users/me': user,
    'GET /groups': { groups: [{ ...trip.group, version: 1, membershipId: 'm_Ana' }] },
    'GET /groups/g_1': trip,
    'POST /groups/g_1/marks': { version: 2 },
  };
  return {
    serverUrl: '',
    locale: () => 'en',
    random: commonPorts.random,
    clock: {
      nowMs: () => 0,
      today: () => TODAY,
      after: (ms, run) => (ms < 1000 ? commonPorts.clock.after(0, run) : () => {}),
    },
    vault: { read: async () => token, write: async (next) => void (token = next) },
    lifecycle: { onConnectivity: nothing, onForeground: nothing },
    openSocket: () => ({ send() {}, close() {} }),
    pushChannel: () => ({
      name: 'local',
      permission: async () => 'denied',
      onMessage: nothing,
      onTokenChange: nothing,
    }),
    storage: {
      get: async (key) => read(key),
      keys: async () => [...records.keys()],
      async update(key, change) {
        const next = change(read(key));
        records.set(key, JSON.stringify(next));
        return next;
      },
      onOutsideChange: nothing,
    },
    async http({ method, url, body }) {
      const route = `${method} ${url.split('?')[0]}`;
      if (route.endsWith('/marks')) onBatch(JSON.parse(body));
      return { status: 200, text: JSON.stringify(answers[route] ?? {}) };
    },
  };
}

/** Signs in, loads a trip, taps a day twice and sends the mark. */
export async function markADay() {
  let onBatch;
  const sent = new Promise((resolve) => (onBatch = resolve));
  const client = createClient(cannedPorts(onBatch));
  await client.start();
  const refusal = await client.auth.sendEmailCode('ana@').catch(({ problem }) => problem);
  await client.auth.signIn(client.auth.emailProvider('ana@example.com', '123 456'));
  await client.groups.load('g_1');

  client.marks.cycle('g_1', '2027-12-28');
  client.marks.cycle('g_1', '2027-12-28');
  const shown = client.store.getState().groups.g_1.snapshot.members[0].days;
  const { membershipId, clientId, changes } = await sent;
  client.stop();
  return { refusal, shown, membershipId, clientIdLength: clientId.length, changes };
}
