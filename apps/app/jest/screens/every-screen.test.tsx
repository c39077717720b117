import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { pick } from '@react-native-documents/picker';
import { screen, within } from '@testing-library/react-native/pure';
import { Appearance, DeviceEventEmitter, Linking, Platform } from 'react-native';
import FileShare from 'react-native-share';
import { apiAs, personOf } from '../../../../tests/harness/api.ts';
import { seedTrip, snapshotOf } from '../../../../tests/harness/seed.ts';
import { ports } from '../../src/state/ports';
import {
  closeSheet,
  eventually,
  find,
  launch,
  onAPhone,
  press,
  see,
  sheets,
  signInByEmail,
  type,
} from '../support/app';

const world = onAPhone();

/** The app, signed in as the owner of a trip of six, and on that trip. */
async function openTrip() {
  await launch();
  await signInByEmail(world, `${Date.now()}@example.com`, 'Sam');
  await see('No trips yet');
  const token = await ports.vault.read();
  const { id } = await apiAs(world.url, token).must('GET', '/users/me');
  const people = [personOf(world.url, { sessionToken: token, user: { id } })];
  const trip = await seedTrip(world.url, {
    people,
    members: 6,
    days: 40,
    marked: 0.1,
    answered: 3,
  });
  Linking.addEventListener.mock.lastCall[1]({
    url: `https://trips.example.com/trips/${trip.group.id}`,
  });
  await see('Ski week');
  return trip;
}

/** Leaves each of these sheets by the system's Back, which leads to the next and then to none. */
async function leave(...titles) {
  for (const title of titles) {
    await eventually(() => within(sheets().at(-1)).getAllByRole('heading', { name: title }));
    await closeSheet();
  }
  await eventually(() => expect(sheets()).toHaveLength(0));
}

/** Opens a sheet by the buttons that lead to it, and leaves it. */
async function visit(title, ...buttons) {
  for (const name of buttons) await press(name);
  await leave(title);
}

const goBack = () =>
  Platform.OS === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : press('Back');

test('a trip’s tabs and sheets', async () => {
  await openTrip();

  for (const page of [
    'Certain weekdays',
    'Whole months',
    'Copy from another trip',
    'Public holidays',
  ]) {
    await visit(page, 'Quick fill', new RegExp(`^${page}`));
  }
  await visit('People', 'Trip menu', /^People/);
  await visit('Party size and note', 'Trip menu', 'Party size and note');
  await visit('Hand over the trip', 'Trip menu', 'Hand over');
  await visit(/^Delete/, 'Trip menu', 'Delete trip');
  for (const name of ['Trip menu', 'Invite friends', /^Replace code and link/]) await press(name);
  await leave('Replace code and link?', 'Invite friends');

  await press('Best dates', 'tab');
  await visit('Nudge', 'Nudge');
  await press('Everyone', 'tab');
  await visit('Ana', /^Ana/);
  await press('Export as CSV');
  await eventually(() =>
    expect(FileShare.open.mock.lastCall[0].filenames).toEqual([expect.stringMatching(/\.csv$/)]),
  );
});

test('a calendar file from the picker marks its days', async () => {
  const { owner, group } = await openTrip();
  await press('Quick fill');
  await press(/^Clear all/);
  const start = group.windowStart.replaceAll('-', '');
  const calendar = `BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Away\nDTSTART;VALUE=DATE:${start}\nDURATION:P2D\nEND:VEVENT\nEND:VCALENDAR`;
  pick.mockResolvedValueOnce([
    { uri: `data:,${encodeURIComponent(calendar)}`, name: 'a.ics', size: 200 },
  ]);

  await press('Quick fill');
  await press(/^Import from my calendar/);
  await press(/^Choose/);
  await see(/Away/);
  await press(/^Mark 2 days/);

  await eventually(async () =>
    expect((await snapshotOf(owner, group)).members[0].days).toMatch(/^uu\.+$/),
  );
});

test('the trip form with its date picker, which asks before typing is lost', async () => {
  await openTrip();
  await press('Trip menu');
  await press('Edit trip');
  await visit('Date window', /^Date window/);

  await type('Trip name', 'Surf week');
  await goBack();
  await press('Keep editing');
  await press('Save');

  await find('heading', 'Surf week');
});

test('Back leads from the code to the address', async () => {
  await launch();
  await type('Email', 'back@example.com');
  await press('Continue');
  await find('heading', 'Enter your code');

  await goBack();

  await eventually(() => screen.getByDisplayValue('back@example.com'));
});

test('Join and Profile', async () => {
  await openTrip();
  await goBack();
  await press('Join');
  await type('Invite code', 'zzzzzz');
  await press('Join');
  await see(/Code not found/);
  await press('Back');

  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await press('Profile');
  await press('Dark', 'radio');
  await eventually(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
  await press(/^Delete account/);
  await type('Type DELETE to confirm', 'DELETE');
  await press('Delete');

  await eventually(() => screen.getByLabelText('Email'));
  await eventually(async () => expect(await ports.vault.read()).toBeNull());
});

test('the vendors’ buttons: cancelling is silent, and a failure offers Retry', async () => {
  const { http } = ports;
  const network = jest.spyOn(ports, 'http').mockImplementation(async (request) => {
    const answer = await http(request);
    if (!request.url.endsWith('/config')) return answer;
    const config = JSON.parse(answer.text);
    Object.assign(config.signIn, { apple: { native: true }, google: { webClientId: 'web' } });
    return { ...answer, text: JSON.stringify(config) };
  });
  const [button, vendor] = Platform.select({
    ios: ['Apple’s button', appleAuth.performRequest.mockRejectedValueOnce({ code: '1001' })],
    android: ['Google’s button', GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled' })],
  });
  vendor.mockRejectedValueOnce(new Error('No answer'));
  await launch();

  await press(new RegExp(button, 'i'));
  await find('button', new RegExp(button, 'i'));
  expect(screen.queryByText('Retry')).toBeNull();
  await press(new RegExp(button, 'i'));

  await see('Retry');
  expect(vendor).toHaveBeenCalledTimes(2);
  network.mockRestore();
});
