import { Offline } from '@tripspan/client';
import { expect, test } from 'vitest';
import { eventually, newEmail } from '../../harness/accounts.ts';
import { down, losingAnswerOf, working } from './device.ts';
import { newUserId, setUpScenes } from './scenes.ts';

const scenes = setUpScenes();

test('joining again after a lost answer and a reload makes no second guest', async () => {
  const { tab, device, group, members } = await scenes.trip();
  const request = { inviteLink: group.inviteLink, displayName: ' Gus ' };
  tab.network = losingAnswerOf('POST', '/auth/guest');
  await expect(tab.client.auth.joinAsGuest(request)).rejects.toThrow(Offline);
  tab.client.stop();
  expect(await (await device.open()).client.auth.joinAsGuest(request)).toBe(group.id);
  expect((await members()).map(({ displayName }) => displayName)).toEqual(['Sam', 'Gus']);
});

test('a guest who signs in keeps unsent marks, and the calendar never goes blank', async () => {
  const { tab, group, stored } = await scenes.guest();
  const seen = new Set();
  tab.network = down;
  tab.tap(group);
  tab.client.store.subscribe(() => seen.add(tab.own(group)?.days));
  await expect(tab.signIn(newUserId())).rejects.toThrow(Offline);
  tab.network = working;
  await tab.signIn(newUserId());
  await tab.client.groups.load(group.id);
  expect(tab.state().user?.authProvider).toBe('email');
  expect(await stored()).toBe('u.........');
  expect([...seen]).toEqual(['u.........']);
});

test('a tap made during a merge is kept, though another tab meets a 401 first', async () => {
  const { tab, device, group, id, stored } = await scenes.guest();
  const other = await device.open();
  await other.watch(group);
  const statuses: number[] = [];
  other.network = (_, send) => send().then((answer) => (statuses.push(answer.status), answer));
  tab.network = async ({ url }, send) => {
    const answer = await send();
    if (!url.endsWith('/exchange')) return answer;
    tab.tap(group);
    await eventually(() => statuses.filter((status) => status === 401).length).toBeGreaterThan(2);
    return answer;
  };
  await tab.signIn(id);
  await eventually(stored).toBe('u.........');
  await eventually(() => other.state().user?.displayName).toBe('Ana');
  expect([...tab.warnings(), ...other.warnings()]).toEqual([]);
});

test('a merge whose answer is lost can be retried with the same code, and loses no tap', async () => {
  const { tab, group, stored } = await scenes.guest();
  const { auth } = tab.client;
  const { email } = await scenes.server().signInByEmail('Ana', newEmail());
  await auth.sendEmailCode(email);
  const provider = auth.emailProvider(email, await scenes.server().mailbox.codeFor(email));
  tab.network = losingAnswerOf('POST', '/exchange');
  await expect(auth.signIn(provider)).rejects.toThrow(Offline);
  tab.tap(group);
  await eventually(
    () => tab.requests.filter((request) => request.endsWith('/marks')).length,
  ).toBeGreaterThan(1);
  tab.network = working;
  await auth.signIn(provider);
  expect(tab.state().user?.email).toBe(email);
  await eventually(stored).toBe('u.........');
  expect(tab.warnings()).toEqual([]);
});
