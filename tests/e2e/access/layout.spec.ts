import { expect, test } from '../support/fixtures.ts';
import { TODAY } from '../trip/ski-week.ts';
import { TOURS } from './tours.ts';

test.use({ startsAt: TODAY });

const SIZES = {
  '320 px wide': { viewport: { width: 320, height: 568 }, textSize: '100%' },
  '200% text': { viewport: { width: 360, height: 740 }, textSize: '200%' },
};

/** Runs in the page. Lists words that stick out sideways, and scrollers too low to read in. */
function findFaults(): string[] {
  const LOWEST_SCROLLER = 120;
  const stage = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[inert], [role=tabpanel][aria-hidden=true]');

  function sticksOut(text: Text): boolean {
    const range = document.createRange();
    // A space at the end of a line may hang over the edge.
    range.setStart(text, text.length - text.data.trimStart().length);
    range.setEnd(text, text.data.trimEnd().length);
    const { left, right } = range.getBoundingClientRect();
    for (let box = text.parentElement; box; box = box.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(box);
      if (/auto|scroll/.test(overflowX) || textOverflow === 'ellipsis') return false;
      const edge = box.getBoundingClientRect();
      const holdsIt = overflowX === 'hidden' || box.matches('[role=button], [role=tab]');
      if (holdsIt && (left < edge.left - 1 || right > edge.right + 1)) return true;
    }
    return false;
  }

  const { scrollWidth, clientWidth } = document.documentElement;
  if (scrollWidth > clientWidth) return [`The page is ${scrollWidth} px wide`];

  return [...stage.querySelectorAll('*')].filter(isShown).flatMap((element) => {
    const { clientHeight, scrollHeight, childNodes, textContent } = element;
    const scrolls =
      /auto|scroll/.test(getComputedStyle(element).overflowY) && scrollHeight > clientHeight + 1;
    if (scrolls && clientHeight < LOWEST_SCROLLER && !element.matches('textarea'))
      return `Only ${clientHeight} px to scroll in: ${textContent.slice(0, 40)}`;
    return [...childNodes]
      .filter((node) => node instanceof Text && node.data.trim() && sticksOut(node))
      .map((node) => `Sticks out: ${node.textContent}`);
  });
}

for (const [sizeName, { viewport, textSize }] of Object.entries(SIZES)) {
  for (const [tourName, tour] of Object.entries(TOURS)) {
    test(`layouts hold at ${sizeName}: ${tourName}`, ({ server, mailbox, open }, { outputDir }) =>
      tour({
        url: server.url,
        mailbox,
        async open(path, more) {
          const page = await open(path, { viewport, reducedMotion: 'reduce', ...more });
          await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
          return page;
        },
        async inspect(page, name) {
          await expect
            .configure({ soft: true, timeout: 3000 })
            .poll(() => page.evaluate(findFaults), name)
            .toEqual([]);
          await page.screenshot({ path: `${outputDir}/${name.replace(/\W+/g, '-')}.png` });
        },
      }));
  }
}
