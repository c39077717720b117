import { Offline } from '@tripspan/client';
import { addDays, daysOf, spanFrom, windowOf } from '@tripspan/core';
import { expect, test } from 'vitest';
import { eventually } from '../../harness/accounts.ts';
import { sendMarks } from '../../harness/seed.ts';
import { down, working } from './device.ts';
import { setUpScenes } from './scenes.ts';

const scenes = setUpScenes();

const FAILING = { status: 500, text: '{"code":"internal","message":"The server failed"}' };
const PROXY_PAGE = { status: 403, text: '<h1>Blocked</h1>' };

test('a tap shows before it returns, and leaves other members as they were', async () => {
  const { tab, group, stored } = await scenes.member();
  const owner = () => tab.state().groups[group.id]!.snapshot!.members[0];
  const before = owner();
  expect([1, 2, 3, 4].map(() => (tab.tap(group), tab.own(group)!.days[0]))).toEqual([...'um.u']);
  await eventually(stored).toBe('u.........');
  await tab.client.groups.load(group.id);
  expect(owner()).toBe(before);
});

test('a bulk change is one request, passes over past days, and can be undone', async () => {
  const { tab, group, stored } = await scenes.member();
  tab.today = addDays(group.windowStart, 2);
  const all = daysOf(windowOf(group)).map((date) => ({ date, status: 'maybe' as const }));
  const undo = tab.client.marks.apply(group.id, all);
  await eventually(stored).toBe('..mmmmmmmm');
  expect(tab.requests.filter((request) => request.endsWith('/marks'))).toHaveLength(1);
  tab.client.marks.apply(group.id, undo);
  await eventually(stored).toBe('..........');
});

test('marks outlast a failing server and a restart, and are sent with the trip closed', async () => {
  const { tab, device, group, stored, members } = await scenes.member();
  tab.network = async () => FAILING;
  tab.tap(group);
  tab.client.marks.setAnswered(group.id, true);
  await eventually(() => [...device.records.values()].join()).toContain('"answer":');
  tab.client.stop();

  const restarted = await device.open(down);
  expect(restarted.state().user?.displayName).toBe('Ana');
  await eventually(() => restarted.own(group)).toMatchObject({
    days: 'u.........',
    answered: true,
  });
  expect(restarted.state().online).toBe(false);
  restarted.network = working;
  await eventually(stored).toBe('u.........');
  expect((await members())[1]!.answered).toBe(true);
  await eventually(() => restarted.state().list.groups?.[0]?.answered).toBe(true);
});

test('the list keeps "I\'m done" between its answer and the snapshot that shows it', async () => {
  const { tab, group, unwatch } = await scenes.member();
  tab.network = ({ method }, send) => (method === 'GET' ? new Promise(() => {}) : send());
  tab.client.marks.setAnswered(group.id, true);
  await eventually(() => tab.state().groups[group.id]!.unsentCount).toBe(0);
  unwatch();
  expect(tab.state().list.groups).toMatchObject([{ answered: true }]);
});

test('a queued day that has left the window returns when the window widens', async () => {
  const { tab, owner, group, path, stored } = await scenes.member();
  tab.network = down;
  tab.tap(group, 9);
  tab.tap(group, 0);
  await owner.must('PATCH', path, { windowEnd: addDays(group.windowStart, 4) });
  tab.network = working;
  await eventually(stored).toBe('u....');
  await owner.must('PATCH', path, { windowEnd: group.windowEnd });
  await eventually(() => tab.own(group)!.days).toBe('u........u');
});

test("a retry after a lost answer does not erase another device's newer mark", async () => {
  const { tab, elsewhere, group, stored } = await scenes.member();
  tab.network = (_, send) => send().then(() => FAILING);
  tab.tap(group);
  await eventually(stored).toBe('u.........');
  await sendMarks(elsewhere, group, [{ date: group.windowStart, status: 'maybe' }]);
  tab.network = working;
  await eventually(() => tab.own(group)!.days).toBe('m.........');
});

test('a full disk is told once, and the tap is kept until it can be stored', async () => {
  const { tab, device, group, stored } = await scenes.member();
  device.isFull = true;
  tab.tap(group, 0);
  tab.tap(group, 1);
  await eventually(tab.warnings).toEqual(['storageFailed']);
  expect(tab.own(group)!.days).toBe('uu........');
  device.isFull = false;
  await eventually(stored).toBe('uu........');
});

test('a proxy that blocks one route ends nothing and sets off no storm', async () => {
  const { tab, group, stored } = await scenes.member();
  const count = (end: string) => tab.requests.filter((request) => request.includes(end)).length;
  const listsBefore = count('/groups?');
  const startMs = Date.now();
  tab.network = async ({ url }, send) => (url.endsWith('/marks') ? PROXY_PAGE : send());
  tab.tap(group);
  await eventually(() => count('/marks')).toBeGreaterThan(3);
  // Everything is fetched afresh on coming back online, at most once in five seconds.
  expect(count('/groups?') - listsBefore).toBeLessThanOrEqual(1 + (Date.now() - startMs) / 5000);
  tab.network = working;
  await eventually(stored).toBe('u.........');
  expect(tab.warnings()).toEqual([]);
});

test('Confirm says that it is offline without waiting for a request that hangs', async () => {
  const { tab: first, device, group } = await scenes.member();
  first.client.stop();
  const tab = await device.open(() => new Promise(() => {}));
  await tab.watch(group);
  tab.tap(group);
  await eventually(() => tab.requests.join()).toContain('/marks');
  tab.setConnected(false);
  await expect(tab.client.groups.confirm(group.id, spanFrom(group.windowStart, 3))).rejects.toThrow(
    Offline,
  );
});
