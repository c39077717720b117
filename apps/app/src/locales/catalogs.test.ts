import { join } from 'node:path';
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { LOCALES } from '@tripspan/core';
import { describe, expect, test, vi } from 'vitest';

const FIX = 'Run `npm run translate -w apps/app`, fill in the .po files, and run it again.';

vi.stubEnv('LINGUI_CONFIG', join(import.meta.dirname, '../../lingui.config.js'));
const [catalog] = await getCatalogs(getConfig());
const inCode = await catalog.collect();

/** The values that a compiled message asks for, each with its kind. */
function valuesIn(parts): string[] {
  const values = parts.filter(Array.isArray).flatMap(([name, kind, choices = {}]) => {
    const inner = Object.values(choices).filter(Array.isArray).flatMap(valuesIn);
    return [
      `${name} ${kind ?? 'text'}`,
      ...Object.keys(choices).filter((choice) => choices[choice] !== undefined),
      ...inner,
    ];
  });
  return [...new Set<string>(values)].sort();
}

describe.each(LOCALES.filter((locale) => locale !== 'en'))('%s', async (locale) => {
  const messages = Object.entries(await catalog.read(locale));

  test('has the messages of the code, and no others', () => {
    const textsOf = (entries) => entries.map(([, { message }]) => message).sort();
    expect(textsOf(messages), FIX).toEqual(textsOf(Object.entries(inCode)));
  });

  test('translates each, with the same values and plural forms', () => {
    for (const [, { message, translation }] of messages) {
      expect(translation, message).not.toBe('');
      expect(valuesIn(compileMessageOrThrow(translation)), translation).toEqual(
        valuesIn(compileMessageOrThrow(message)),
      );
    }
  });

  test('is compiled as it stands', async () => {
    const { default: compiled } = await import(`./compiled/${locale}.json`);
    const fresh = messages.map(([id, { translation }]) => [id, compileMessageOrThrow(translation)]);
    expect(compiled.messages, FIX).toEqual(Object.fromEntries(fresh));
  });
});
