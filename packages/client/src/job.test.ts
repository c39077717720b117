import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createJob } from './job.ts';

const ports = {
  random: { fraction: () => 0.999 },
  clock: {
    after(delayMs, callback) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  },
} as never;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('the first request runs at once, and those that pile up share one more pass', async () => {
  const pass = vi.fn(async () => {});
  const job = createJob(ports, pass);
  const runs = [job.run(), job.run(), job.run()];
  expect(pass).toHaveBeenCalledTimes(1);
  await Promise.all(runs);
  expect(pass).toHaveBeenCalledTimes(2);
});

test('a failing pass is retried at most five seconds apart, until the job is stopped', async () => {
  const times: number[] = [];
  const job = createJob(ports, () => (times.push(Date.now()), Promise.reject(new Error('down'))));
  expect(await job.run()).toEqual(new Error('down'));
  await vi.advanceTimersByTimeAsync(600_000);
  const gaps = times.slice(1).map((time, index) => time - times[index]!);
  expect(gaps.length).toBeGreaterThan(119);
  expect(gaps.length).toBeLessThan(130);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(5000);
  job.stop();
  expect(vi.getTimerCount()).toBe(0);
});
