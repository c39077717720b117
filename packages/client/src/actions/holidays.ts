import type { Context } from '../context.ts';
import { keys } from '../keys.ts';
import type { Keeper } from '../session/keeper.ts';
import type { Client } from '../types.ts';

export function holidayActions({ ports }: Context, keeper: Keeper): Client['holidays'] {
  const asked = new Map<string, Promise<unknown>>();

  /** Asks the server once per run, and falls back on what it said last time. */
  function cached<Value>(query: string, ask: () => Promise<Value>): Promise<Value> {
    const key = keys.holidays(`${ports.locale()} ${query}`);
    const load = async () => {
      const value = await ask();
      await ports.storage.update(key, () => value).catch(() => {});
      return value;
    };
    if (!asked.has(key)) asked.set(key, load());
    return (asked.get(key) as Promise<Value>).catch(async (error: unknown) => {
      asked.delete(key);
      const stored = await ports.storage.get<Value>(key);
      if (stored === undefined) throw error;
      return stored;
    });
  }

  return {
    places: (country) =>
      cached(
        country ?? '',
        async () =>
          (
            await keeper
              .require()
              .api('holidayPlaces', { query: { country, locale: ports.locale() } })
          ).places,
      ),
    within: (place, { start, end }) =>
      cached(`${place} ${start} ${end}`, async () => {
        const query = { start, end, locale: ports.locale() };
        return (await keeper.require().api('holidays', { params: { place }, query })).holidays;
      }),
  };
}
