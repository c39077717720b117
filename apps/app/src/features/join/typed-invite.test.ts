import { expect, test } from 'vitest';
import { inviteIn } from './typed-invite';

test.each([
  [' k7m-4qx ', 'K7M4QX', null],
  ['Come skiing! The code is K7M 4QX.', 'K7M4QX', null],
  ['SUMMER trip: https://example.com/join/k7m4qx#se-cret, code K7M 4QX', 'K7M4QX', 'se-cret'],
  ['k7m4qxx', 'K7M4QXX', null],
])('%j', (text, code, secret) => expect(inviteIn(text)).toEqual({ code, secret }));
