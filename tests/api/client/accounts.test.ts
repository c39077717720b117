import { Offline } from '@tripspan/client';
import { expect, test } from 'vitest';
import { eventually, newEmail } from '../../harness/accounts.ts';
import { apiAs } from '../../harness/api.ts';
import { down, losingAnswerOf, working } from './device.ts';
import { newUserId, setUpScenes } from './scenes.ts';

const scenes = setUpScenes();

const as = (token: string | null) => apiAs(scenes.server().url, token!);

/** Ana has an unsent mark, and her sign-in has ended without her device knowing. */
async function unsentAndExpired() {
  const scene = await scenes.member();
  scene.tab.network = down;
  scene.tab.tap(scene.group);
  await as(scene.device.token).must('POST', '/auth/sign-out');
  scene.tab.network = working;
  return scene;
}

test('an emailed code signs in as people type it, and every tab follows', async () => {
  const { tab, device } = await scenes.trip();
  const other = await device.open();
  const email = newEmail();
  await tab.client.auth.sendEmailCode(` ${email.toUpperCase()} `);
  const code = await scenes.server().mailbox.codeFor(email);
  await tab.client.auth.signIn(tab.client.auth.emailProvider(email, code.replace(/.../, '$& ')));
  await tab.client.account.update({ displayName: 'Zoë' });
  await eventually(() => other.state().user).toMatchObject({ email, displayName: 'Zoë' });
});

test('signing out sends the queue, and leaves nothing behind in any tab', async () => {
  const { tab, device, group, stored } = await scenes.member();
  const other = await device.open();
  await other.watch(group);
  const token = device.token;
  tab.tap(group);
  expect(await tab.client.auth.signOut()).toBe('signedOut');
  expect(await stored()).toBe('u.........');
  await eventually(() => [other.state().user, device.token, device.userRecords()]).toEqual([
    null,
    null,
    [],
  ]);
  expect((await as(token).call('GET', '/users/me')).status).toBe(401);
  expect(other.warnings()).not.toContain('membershipEnded');
});

test('a tab whose site data was cleared asks for a sign-in, and takes no taps that it cannot send', async () => {
  const { tab, device, group } = await scenes.member();
  device.records.clear();
  device.token = null;
  tab.tap(group);
  await eventually(() => tab.state()).toMatchObject({ user: null });
  expect(tab.state().groups).toEqual({});
});

test('on a shared phone, the next user gets nothing of one who signed out offline', async () => {
  const { tab, device, elsewhere, group, stored } = await scenes.member();
  const token = device.token;
  tab.network = down;
  tab.tap(group);
  expect(await tab.client.auth.signOut()).toBe('unsentMarks');
  expect(await tab.client.auth.signOut({ discard: true })).toBe('signedOut');
  tab.network = working;
  await tab.signIn(newUserId());
  await eventually(() => tab.state().list.groups).toEqual([]);
  expect([...device.records].join()).not.toContain(elsewhere.id);
  expect((await as(token).call('GET', '/users/me')).status).toBe(401);
  expect(await stored()).toBe('..........');
});

test('after a 401 the queue waits for the same user', async () => {
  const { tab, id, group, stored } = await unsentAndExpired();
  await eventually(tab.warnings).toEqual(['signInExpired']);
  await tab.signIn(newUserId());
  await expect(tab.client.groups.load(group.id)).rejects.toThrow('not a member');
  await tab.client.auth.signOut();
  expect(await stored()).toBe('..........');
  await tab.signIn(id);
  await eventually(stored).toBe('u.........');
});

test('Discard wipes the queue of a sign-in that has expired meanwhile', async () => {
  const { tab, device } = await unsentAndExpired();
  await eventually(tab.warnings).toEqual(['signInExpired']);
  await tab.client.auth.signOut({ discard: true });
  expect(device.userRecords()).toEqual([]);
});

test('a sign-out that cannot be stored fails, and the user carries on', async () => {
  const { tab, device, group, stored } = await scenes.member();
  device.isFull = true;
  await expect(tab.client.auth.signOut()).rejects.toThrow('full');
  device.isFull = false;
  tab.tap(group);
  await eventually(stored).toBe('u.........');
});

test('a deleted account is wiped even if the answer is lost', async () => {
  const { tab, device } = await scenes.member();
  tab.network = losingAnswerOf('DELETE', '/users/me');
  await expect(tab.client.account.delete()).rejects.toThrow(Offline);
  await eventually(() => [tab.state().user, device.userRecords()]).toEqual([null, []]);
  expect(tab.warnings()).toEqual([]);
});
