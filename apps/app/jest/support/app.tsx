import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { Dimensions } from 'react-native';
import { entries } from 'react-native-keychain';
import { App } from '../../src/App';
import { system } from '../../src/platform/push/system';
import { ports } from '../../src/state/ports';
import { phoneFaults } from './phone-faults';
import { startServer } from './server';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Gives the file's tests a server, and each of them a fresh phone on which any error is a failure. */
export function onAPhone() {
  const world = {};
  let errors;
  beforeAll(async () => {
    Object.assign(world, await startServer());
    ports.serverUrl = world.url;
    Dimensions.set({ window: PHONE, screen: PHONE });
    system.listen();
  });
  beforeEach(async () => {
    // The network and timers change the app's state between a test's steps, as they do on a phone.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    errors = jest.spyOn(console, 'error');
    entries.clear();
    for (const name of ['records', 'preferences']) await createAsyncStorage(name).clear();
  });
  afterEach(async () => {
    await cleanup();
    expect(errors.mock.calls).toEqual([]);
  });
  afterAll(() => world.stop());
  return world;
}

export const launch = () => render(<App />);

const laidOut = new WeakSet();

/** Nothing measures views here, and lists show no rows until they have a size. */
async function layOut() {
  for (const view of screen.container.queryAll(({ props }) => props.onLayout)) {
    if (laidOut.has(view)) continue;
    laidOut.add(view);
    const isRow = view.props.index !== undefined;
    const layout = { x: 0, y: 0, width: PHONE.width, height: isRow ? 60 : PHONE.height };
    view.props.onLayout({ nativeEvent: { layout }, persist() {} });
  }
}

/** Waits until the check passes, and then holds the screen to what a phone accepts. */
export async function eventually(check) {
  const result = await waitFor(() => layOut().then(check), { timeout: 30_000, interval: 50 });
  expect(phoneFaults(screen.container)).toEqual([]);
  return result;
}

export const see = (text) => eventually(() => screen.getAllByText(text)[0]);

/** Of several, the last is the one in front. */
export const find = (role, name) => eventually(() => screen.getAllByRole(role, { name }).at(-1));

export async function press(name, role = 'button') {
  const target = await eventually(() =>
    screen.getAllByRole(role, { name, disabled: false }).at(-1),
  );
  await fireEvent.press(target);
}

export async function type(label, text) {
  await fireEvent.changeText(await eventually(() => screen.getAllByLabelText(label).at(-1)), text);
}

export const sheets = () => screen.container.queryAll(({ type }) => type === 'Modal');

/** Android's back button, as a sheet gets it. */
export async function closeSheet() {
  const sheet = sheets().at(-1);
  await fireEvent(sheet, 'requestClose');
}

export async function signInByEmail(world, email, name) {
  await type('Email', email);
  await press('Continue');
  await type('Code', await world.codeFor(email));
  await type('Your name', name);
  await press('Continue');
}
