import { Offline } from '@tripspan/client';
import { addDays, spanFrom } from '@tripspan/core';
import { expect, test } from 'vitest';
import { eventually } from '../../harness/accounts.ts';
import { windowOfDays } from '../../harness/seed.ts';
import { down, losingAnswerOf, working } from './device.ts';
import { setUpScenes } from './scenes.ts';

const scenes = setUpScenes();

const settings = { name: 'Lake', ...windowOfDays(10), tripLength: 3, minHeadcount: 1 };

test('each action shows in the group and on the list by the time it resolves', async () => {
  const { tab } = await scenes.member();
  const { groups } = tab.client;
  const { id, windowStart } = await groups.create(settings);
  const card = () => tab.state().list.groups!.find((summary) => summary.id === id);
  expect(card()).toMatchObject({ name: 'Lake', memberCount: 1 });
  await groups.update(id, { name: ' Alps ' });
  await groups.confirm(id, spanFrom(windowStart, 3));
  expect(card()).toMatchObject({ name: 'Alps', status: 'confirmed' });
  await groups.delete(id);
  expect(card()).toBeUndefined();
  expect(tab.warnings()).toEqual([]);
});

test('bad input is refused at its field, unsent', async () => {
  const { tab } = await scenes.member();
  await expect(
    tab.client.groups.create({ ...settings, windowEnd: '2031-02-30' }),
  ).rejects.toMatchObject({ problem: { field: 'windowEnd' } });
  expect(tab.requests).not.toContain('POST /groups');
});

test('being refused as no owner ends nothing, and being removed is told with its cost', async () => {
  const { tab, device, owner, elsewhere, group, path } = await scenes.member();
  await expect(tab.client.groups.delete(group.id)).rejects.toMatchObject({
    problem: { reason: 'owner_only' },
  });
  expect(tab.own(group)).toBeDefined();

  tab.network = down;
  tab.tap(group);
  await owner.must('DELETE', `${path}/members/${elsewhere.id}`);
  tab.network = working;
  await eventually(() => tab.events).toEqual([
    { type: 'membershipEnded', groupId: group.id, groupName: group.name, lostCount: 1 },
  ]);
  await eventually(() => tab.state().list.groups).toEqual([]);
  await eventually(() => [...device.records].join()).not.toContain(group.id);
});

test('a trip that was left and joined again elsewhere stays listed, without the old marks', async () => {
  const { tab, elsewhere, group, path, unwatch, stored } = await scenes.member();
  unwatch();
  tab.network = down;
  tab.tap(group);
  await elsewhere.must('POST', `${path}/leave`);
  await elsewhere.must('POST', '/groups/join', { code: group.inviteCode });
  tab.network = async (request, send) =>
    request.url.includes('/groups?') ? down(request, send) : send();
  await eventually(tab.warnings).toEqual(['membershipEnded']);
  await eventually(() => tab.state().list.groups).toMatchObject([{ id: group.id }]);
  expect(await stored()).toBe('..........');
});

test('leaving can be retried after a lost answer', async () => {
  const { tab, group } = await scenes.member();
  tab.network = losingAnswerOf('POST', '/leave');
  await expect(tab.client.members.leave(group.id)).rejects.toThrow(Offline);
  tab.network = working;
  await tab.client.members.leave(group.id);
  expect(tab.state().list.groups).toEqual([]);
});

test('a snapshot that arrives after leaving does not bring the trip back', async () => {
  const { tab, group } = await scenes.member();
  tab.deaf = true;
  tab.network = async ({ url }, send) => {
    const answer = await send();
    if (url.endsWith('view=compact')) await tab.client.members.leave(group.id);
    return answer;
  };
  await expect(tab.client.groups.load(group.id)).rejects.toThrow('not a member');
  expect(tab.state().groups[group.id]).toMatchObject({ snapshot: null, status: 'gone' });
});

test('a heart shows at once, and is taken back if it fails', async () => {
  const { tab, group } = await scenes.member();
  const { id, windowStart } = group;
  await tab.client.members.setHeart(id, windowStart, true);
  tab.network = down;
  const failing = tab.client.members.setHeart(id, addDays(windowStart, 1), true);
  expect(tab.own(group)!.hearts).toHaveLength(2);
  await expect(failing).rejects.toThrow(Offline);
  expect(tab.own(group)!.hearts).toEqual([windowStart]);
});

test('a notice that comes by stream and by push is told once, and by push alone too', async () => {
  const { tab, owner, group, path, unwatch } = await scenes.member();
  const { bus } = scenes.server().context;
  const probe = { type: 'nudge', groupId: 'probe', title: '', body: '' } as const;
  await eventually(() => {
    bus.publish({
      type: 'notice',
      userId: tab.state().user!.id,
      exceptSignInId: null,
      notice: probe,
    });
    return tab.shown.length;
  }).toBeGreaterThan(0);
  const told = () =>
    tab.events.flatMap((event) =>
      event.type === 'notice' && event.notice.groupId === group.id ? event.notice.type : [],
    );

  unwatch();
  await owner.must('POST', `${path}/confirm`, spanFrom(group.windowStart, 3));
  await eventually(() => tab.shown.at(-1)?.type).toBe('confirmed');
  await eventually(() => tab.state().list.groups![0]!.status).toBe('confirmed');
  tab.push(tab.shown.at(-1)!);
  tab.deaf = true;
  tab.push({ ...probe, type: 'reopened', groupId: group.id });
  expect(told()).toEqual(['confirmed', 'reopened']);
});

test("a network's welcome page is not taken for a file", async () => {
  const { tab, group } = await scenes.member();
  expect(await tab.client.groups.availabilityCsv(group.id)).toContain('Ana');
  tab.network = async () => ({ status: 200, text: '<h1>Welcome</h1>' });
  await expect(tab.client.groups.availabilityCsv(group.id)).rejects.toThrow(Offline);
});

test('holidays that were fetched once are there offline, after a restart', async () => {
  const { tab, device } = await scenes.member();
  const christmas = { start: '2031-12-25', end: '2031-12-25' };
  const holidays = await tab.client.holidays.within('DE', christmas);
  expect(holidays).toMatchObject([{ date: '2031-12-25' }]);
  expect(await (await device.open(down)).client.holidays.within('DE', christmas)).toEqual(holidays);
});

test("coming back to the app follows the device's date and language", async () => {
  const { tab, elsewhere } = await scenes.member();
  tab.today = addDays(tab.today, 1);
  tab.locale = 'de';
  tab.foreground();
  expect(tab.state().today).toBe(tab.today);
  await eventually(() => elsewhere.must('GET', '/users/me')).toMatchObject({ locale: 'de' });
});
