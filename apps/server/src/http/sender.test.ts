import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { addressOf, trustProxies } from './sender.ts';

test.each([
  ['a stranger’s header is ignored', [], '203.0.113.9', '198.51.100.1', '203.0.113.9'],
  [
    'a proxy on loopback is believed about the last hop',
    [],
    '127.0.0.1',
    '198.51.100.1, 203.0.113.9',
    '203.0.113.9',
  ],
  ['loopback is not believed further back', [], '::1', '198.51.100.1, 127.0.0.1', '127.0.0.1'],
  [
    'named proxies are passed over',
    ['10.0.0.0/8', '192.0.2.7'],
    '10.1.1.1',
    '198.51.100.1, 203.0.113.9, 192.0.2.7',
    '203.0.113.9',
  ],
  [
    'IPv4 in IPv6 form counts as IPv4',
    ['10.0.0.0/8'],
    '::ffff:10.1.1.1',
    '::ffff:203.0.113.9',
    '203.0.113.9',
  ],
])('%s', async (_case, proxies, remoteAddress, forwarded, sender) => {
  expect(await senderOf(proxies, remoteAddress, forwarded)).toBe(sender);
});

test('an IPv6 subscriber counts as one sender', async () => {
  const [one, same, other] = await Promise.all(
    ['2001:db8:0:1::1', '2001:db8:0:1::2', '2001:db8:0:2::1'].map((address) =>
      senderOf([], address, ''),
    ),
  );

  expect([one === same, one === other]).toEqual([true, false]);
});

async function senderOf(proxies: string[], remoteAddress: string, forwarded: string) {
  const app = Fastify({ trustProxy: trustProxies(proxies) }).get('/', addressOf);
  return (await app.inject({ url: '/', remoteAddress, headers: { 'x-forwarded-for': forwarded } }))
    .body;
}
