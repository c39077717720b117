import { expect, test } from 'vitest';
import { eventually } from '../../harness/accounts.ts';
import { createDevice, down } from './device.ts';
import { setUpScenes } from './scenes.ts';
import v1 from './stored-records.v1.json' with { type: 'json' };

const scenes = setUpScenes();

// Devices hold records of every released format. Add a file for a new one, and never change an old one.
test('records of format v1 open whole, with no network', async () => {
  const device = createDevice(scenes.server().url, v1.records);
  device.token = v1.token;
  const tab = await device.open(down);
  tab.deaf = true;
  const { user, config, list } = tab.state();
  expect([user?.displayName, config?.signIn.email, list.groups?.[0]?.name]).toEqual([
    'Ana',
    'terminal',
    'Ski week',
  ]);
  const group = list.groups![0]!;
  await eventually(() => tab.own(group)).toMatchObject({ days: 'um........', answered: true });
  expect(tab.state().groups[group.id]!.unsentCount).toBe(2);
});

test('records of a newer format are left alone', async () => {
  const { tab, device, elsewhere, id } = await scenes.member();
  const key = `v2/user/${elsewhere.id}/group/new`;
  device.records.set(key, '{"unknown":true}');
  await tab.client.auth.signOut();
  await tab.signIn(id);
  expect(device.records.get(key)).toBe('{"unknown":true}');
});
