import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, LAPTOP, PHONE, test } from '../support/fixtures.ts';
import { TODAY } from '../trip/ski-week.ts';
import { TOURS } from './tours.ts';

test.use({ startsAt: TODAY });

const RULES = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

const DEVICES = {
  'a light phone': { ...PHONE, colorScheme: 'light' },
  'a dark laptop': { ...LAPTOP, colorScheme: 'dark' },
} as const;

async function inspect(page: Page, name: string): Promise<void> {
  // The app has no frames, so axe needs no second page in which to gather their results.
  const axe = new AxeBuilder({ page }).withTags(RULES).setLegacyMode();
  const { violations } = await axe.analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
  expect.soft(found, name).toEqual([]);
}

for (const [deviceName, device] of Object.entries(DEVICES)) {
  for (const [tourName, tour] of Object.entries(TOURS)) {
    test(`axe finds nothing on ${deviceName}: ${tourName}`, ({ server, mailbox, open }) =>
      tour({
        url: server.url,
        mailbox,
        open: (path, more) => open(path, { ...device, reducedMotion: 'reduce', ...more }),
        inspect,
      }));
  }
}
