import { expect, test } from 'vitest';
import { cleanInviteCode, inviteLinkFor, parseInviteLink } from './index.ts';

test.each(['k7m4qx', 'K7M 4QX', ' k7m-4qx\n', 'K7M–4QX'])('%j is the code K7M4QX', (typed) => {
  expect(cleanInviteCode(typed)).toBe('K7M4QX');
});

test.each([
  [inviteLinkFor('https://trips.example', 'K7M4QX', 'a-B_9'), 'a-B_9'],
  ['Come along: https://trips.example/join/k7m4qx/?from=chat#a-B_9. See you!', 'a-B_9'],
  ['/join/K7M4QX', null],
])('the invite is found in %j', (text, secret) => {
  expect(parseInviteLink(text)).toEqual({ code: 'K7M4QX', secret });
});

test.each(['K7M4QX', '/join/K7M4Q', '/join/K7M4QXX#secret'])('%j is no invite link', (text) => {
  expect(parseInviteLink(text)).toBeNull();
});
