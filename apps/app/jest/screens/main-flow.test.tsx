import { setConnected } from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native/pure';
import { Linking, NativeModules, Platform, Share } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import notifications from 'react-native-notify-kit';
import { signIn } from '../../../../tests/harness/api.ts';
import { createTrip, snapshotOf } from '../../../../tests/harness/seed.ts';
import { ports } from '../../src/state/ports';
import {
  eventually,
  find,
  launch,
  onAPhone,
  press,
  see,
  signInByEmail,
  type,
} from '../support/app';

const world = onAPhone();

const ios = NativeModules.RNCPushNotificationIOS;
const [askPermission, notify] = Platform.select({
  ios: [ios.requestPermissions, ios.addNotificationRequest],
  android: [notifications.requestPermission, notifications.displayNotification],
});

const days = (status) => screen.getAllByRole('button', { name: new RegExp(`, ${status}$`) });
const tapFirst = async (status) => fireEvent.press((await eventually(() => days(status)))[0]);
const marksOf = async (person, group, name) =>
  (await snapshotOf(person, group)).members.find(({ displayName }) => displayName === name)?.days;

test('sign in, create a trip, invite a friend, mark a day and confirm', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await launch();
  await signInByEmail(world, 'sam@example.com', 'Sam');
  await see('No trips yet');
  expect(askPermission).not.toHaveBeenCalled();

  await press('Create');
  await type('Trip name', 'Ski week');
  await press('Save');
  await press(/^Share invite code/);
  await eventually(() => expect(share).toHaveBeenCalled());
  await eventually(() => expect(askPermission).toHaveBeenCalled());

  const [, code] = /\/join\/(\w{6})#/.exec(share.mock.lastCall[0].message);
  const ana = await signIn(world.url, 'Ana');
  const group = { id: (await ana.must('POST', '/groups/join', { code })).groupId };
  await eventually(() => expect(notify.mock.lastCall[0].body).toContain('Ana'));

  await tapFirst('free');
  expect(days('unavailable')).toHaveLength(1);
  expect(trigger).toHaveBeenCalledWith('selection');
  await eventually(async () => expect(await marksOf(ana, group, 'Sam')).toMatch(/^u\.+$/));

  await press('Best dates', 'tab');
  await press(/2\/2/);
  await press('Confirm');
  await see('Confirmed');
  expect((await snapshotOf(ana, group)).group.status).toBe('confirmed');
});

test('an invite link opens the app for a guest, whose offline marks outlast a restart', async () => {
  const owner = await signIn(world.url, 'Ana');
  const group = await createTrip(owner, { name: 'Lisbon' });
  Linking.getInitialURL.mockResolvedValueOnce(group.inviteLink.replace('http:', 'https:'));
  const firstRun = await launch();
  await see('Lisbon');
  await type('Your name', 'Emi');
  await press('Join');
  await eventually(() => days('free'));

  const network = jest
    .spyOn(ports, 'http')
    .mockRejectedValue(new TypeError('Network request failed'));
  setConnected(false);
  await tapFirst('free');
  await see(/You're offline/);
  await firstRun.unmount();

  await launch();
  await press(/Lisbon/);
  await eventually(() => expect(days('unavailable')).toHaveLength(1));
  expect(await marksOf(owner, group, 'Emi')).toBe('..........');

  network.mockRestore();
  setConnected(true);
  await eventually(async () => expect(await marksOf(owner, group, 'Emi')).toBe('u.........'));
});

test('a link that arrives while signed out survives signing in', async () => {
  const group = await createTrip(await signIn(world.url, 'Ana'), { name: 'Reunion' });
  await launch();
  await find('button', 'Continue');

  const [, open] = Linking.addEventListener.mock.lastCall;
  open({ url: `https://trips.example.com/join/${group.inviteCode}` });
  await eventually(() => screen.getByLabelText('Email'));
  await signInByEmail(world, 'ben@example.com', 'Ben');

  await eventually(() => screen.getByDisplayValue(group.inviteCode));
});
