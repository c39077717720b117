import { daysOf, spanFrom, windowOf } from '@tripspan/core';
import { expect, onTestFinished, test } from 'vitest';
import { eventually, MINUTE, startMailServer } from '../harness/accounts.ts';
import { seededRandom } from '../harness/random.ts';
import { createTrip, windowOfDays } from '../harness/seed.ts';
import { startMailbox } from '../harness/mailbox.ts';
import { at, spawned, started } from './operator.ts';

const ROUNDS = 20;

/** `fetch` reports a connection that broke as a TypeError. Any other failure is a real one. */
const untilKilled = (writing: Promise<unknown>) =>
  writing.catch((error) => {
    if (!(error instanceof TypeError)) throw error;
  });

test(`${ROUNDS} rounds of kill -9 under writes lose no acknowledged mark and no notice`, async () => {
  const setUp = await startMailServer();
  const [owner, friend] = [await setUp.signInByEmail('Sam'), await setUp.signInByEmail('Ana')];
  await setUp.stop();
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);
  const env = { ...setUp.env, SMTP_URL: mailbox.url };

  const random = seededRandom(4);
  const marked = new Map<string, string[]>();
  const confirmed: string[] = [];

  for (let round = 0; round < ROUNDS; round++) {
    const server = await spawned(env);
    const [sam, ana] = [at(server, owner), at(server, friend)];
    const trip = await createTrip(sam, windowOfDays(365), [ana]);
    const days = daysOf(windowOf(trip));
    const acknowledged: string[] = [];
    marked.set(trip.id, acknowledged);
    const killAfter = 15 + Math.floor(random() * 30);
    const confirmedBefore = confirmed.length;
    // However the writers' speeds compare, each round has marks and a notice to lose.
    function killWhenDue() {
      if (acknowledged.length >= killAfter && confirmed.length > confirmedBefore)
        void server.stop('SIGKILL');
    }

    async function mark() {
      for (let day; (day = days.pop());) {
        await ana.must('PUT', `/groups/${trip.id}/marks/${day}`, { status: 'maybe' });
        acknowledged.push(day);
        killWhenDue();
      }
    }
    async function confirm() {
      for (let count = 0; ; count++) {
        const name = `Trip ${round}.${count}.`;
        const { id, windowStart } = await createTrip(sam, { name }, [ana]);
        await sam.must('POST', `/groups/${id}/confirm`, spanFrom(windowStart, 3));
        confirmed.push(name);
        killWhenDue();
      }
    }
    await Promise.all([mark(), mark(), confirm(), confirm()].map(untilKilled));
    expect(acknowledged.length).toBeGreaterThanOrEqual(killAfter);
  }

  // A minute on, the leases of the killed processes have run out.
  const survivor = await started({ env, now: () => Date.now() + MINUTE });
  for (const [id, acknowledged] of marked) {
    const { marks } = await at(survivor, friend).must('GET', `/groups/${id}`);
    expect(marks.map(({ date }) => date)).toEqual(expect.arrayContaining(acknowledged));
  }
  const isMailed = (name: string) =>
    mailbox.sentTo(friend.email).some(({ subject }) => subject.includes(name));
  expect(confirmed.length).toBeGreaterThanOrEqual(ROUNDS);
  await eventually(() => confirmed.filter((name) => !isMailed(name))).toEqual([]);
}, 300_000);
