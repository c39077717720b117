import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { setConnected } from '@react-native-community/netinfo';
import { AppState, NativeModules } from 'react-native';
import { entries, setGenericPassword } from 'react-native-keychain';
import { getCountry } from 'react-native-localize';
import { SERVER_HOST } from '../../phone-settings';
import { device } from '../../src/platform/device';
import { createPorts } from '../../src/platform/ports';

const newPorts = () => createPorts({ locale: () => 'en' });
const { storage, vault, lifecycle, random } = newPorts();

describe('storage', () => {
  test('changes made at once all count, and one that fails holds up no other', async () => {
    const add = () => storage.update('count', (count = 0) => count + 1);
    const fail = () => storage.update('count', () => JSON.parse('{'));

    const results = await Promise.allSettled([add(), add(), fail(), add()]);

    expect(results.map(({ value }) => value)).toEqual([1, 2, undefined, 3]);
    expect(await storage.get('count')).toBe(3);
  });

  test('undefined deletes a record', async () => {
    await storage.update('trip', () => ({ name: 'Ski week' }));
    expect(await storage.keys()).toContain('trip');

    await storage.update('trip', () => undefined);

    expect(await storage.keys()).not.toContain('trip');
  });
});

describe('the sign-in token', () => {
  test('is kept on this device only, and goes at sign-out', async () => {
    await vault.write('secret');

    expect(await vault.read()).toBe('secret');
    expect(setGenericPassword.mock.calls[0][2].accessible).toMatch(/ThisDeviceOnly$/);

    await vault.write(null);
    expect(entries.size).toBe(0);
  });

  test('does not come back after a reinstall', async () => {
    await vault.write('secret');
    await createAsyncStorage('preferences').clear();

    expect(await vault.read()).toBeNull();
    expect(entries.size).toBe(0);
  });

  test('is not lost silently when the phone refuses it', async () => {
    setGenericPassword.mockResolvedValueOnce(false);

    await expect(vault.write('secret')).rejects.toThrow('refused');
  });
});

test('connectivity is reported at once and on each change, and unknown counts as connected', () => {
  const heard = [];
  const stop = lifecycle.onConnectivity((connected) => heard.push(connected));
  [false, null].forEach(setConnected);
  stop();
  setConnected(false);

  expect(heard).toEqual([true, false, true]);
});

test('only a return to the front is reported', () => {
  const listener = jest.fn();
  lifecycle.onForeground(listener);

  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('ids come from the system’s random source', () => {
  const source = jest.spyOn(NativeModules.RNGetRandomValues, 'getRandomBase64');
  source.mockReturnValueOnce(Buffer.alloc(16, 0x0a).toString('base64'));

  expect(random.id()).toBe('0a'.repeat(16));
});

test.each([
  ['http://10.0.2.2:8081/index.bundle?platform=android', true, 'http://10.0.2.2:4280'],
  ['http://[::1]:8081/index.bundle', true, 'http://[::1]:4280'],
  ['file:///app/main.jsbundle', true, `https://${SERVER_HOST}`],
  ['http://localhost:8081/index.bundle', false, `https://${SERVER_HOST}`],
])('code from %s (debug: %s) talks to %s', (scriptURL, debug, serverUrl) => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
  global.__DEV__ = debug;
  const ports = newPorts();
  global.__DEV__ = true;

  expect(ports.serverUrl).toBe(serverUrl);
});

test.each([
  ['DE', 1],
  ['US', 7],
  ['EG', 6],
  ['', 1],
])('in the country "%s" weeks start on weekday %i', (country, weekday) => {
  getCountry.mockReturnValueOnce(country);

  expect(device.firstWeekday()).toBe(weekday);
});
