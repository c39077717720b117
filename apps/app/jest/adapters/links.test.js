import { Linking } from 'react-native';
import { links } from '../../src/platform/links';

const INVITE = '/join/K7M4QX#s3cr3t_-';

test('the link that started the app keeps its secret', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`https://trips.example.com${INVITE}`);

  expect(await links.initialPath()).toBe(INVITE);
});

test('later links are passed on, but not Google’s return from sign-in', () => {
  const listener = jest.fn();
  links.onPath(listener);
  const [, open] = Linking.addEventListener.mock.lastCall;

  open({ url: 'com.googleusercontent.apps.123:/oauth2callback?code=1' });
  open({ url: `https://trips.example.com${INVITE}` });

  expect(listener.mock.calls).toEqual([[INVITE]]);
});
