import { expect, test as base } from '@playwright/test';
import { LAUNCH_TIME } from '../acceptance/checks';

export const ON_SCREEN = ':visible:not([aria-hidden="true"], [aria-hidden="true"] *)';

function goOffline({ world }) {
  world.faults.all = 'reset';
}

/** A person using the web build. Launching again keeps the storage, as a relaunch does. */
function browserUser(page) {
  const onScreen = page.locator(ON_SCREEN);
  const text = (words) => page.getByText(words, { exact: true }).and(onScreen);
  const control = (label, testId) => {
    const labelled = page.getByLabel(label, { exact: true }).and(onScreen);
    return (testId ? labelled.and(page.getByTestId(testId)) : labelled).first();
  };
  const idle = () => expect(page.locator('[aria-busy="true"]')).toHaveCount(0);

  async function refresh() {
    const asked = () => page.evaluate('standIns.world.requests.length');
    const before = await asked();
    await control('Refresh').click();
    await expect.poll(asked).toBeGreaterThan(before);
    await idle();
  }

  return {
    async launch({ world = 'sample', offline = false, arrange = offline ? goOffline : undefined } = {}) {
      await page.addInitScript(`globalThis.arrangeStandIns = ${String(arrange).replace(/^arrange\(/, 'function (')}`);
      // Before any of the app runs, since it reads the connection before it loads the stand-ins.
      await page.addInitScript(
        (value) => Object.defineProperty(navigator, 'onLine', { value, configurable: true }),
        !offline,
      );
      await page.goto(`/?world=${world}&now=${LAUNCH_TIME}`);
      await expect(text(/^(Updated|Offline)/)).toBeVisible();
      await idle();
    },
    refresh,
    // A browser has no pull gesture, so the lists have a button in its place.
    pull: refresh,
    async swipeAway(label) {
      await control(label).hover();
      const { x, y, width, height } = await control(label).boundingBox();
      await page.mouse.move(x + width - 20, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + 60, y + height / 2, { steps: 15 });
      await page.mouse.up();
    },
    closeSheet: () => control('Close').click(),
    outside: (act) => page.evaluate(`(${act})(globalThis.standIns)`),
    eventually: (assertion) => expect(assertion).toPass({ timeout: 20_000 }),
    tap: (label, testId) => control(label, testId).click(),
    toggle: (name) => page.getByRole('switch', { name: new RegExp(`^${name}`) }).click(),
    type: (label, words) => control(label).fill(words),
    see: (words) => expect(text(words).first()).toBeVisible(),
    seeNo: (words) => expect(text(words)).toHaveCount(0),
    read: (words) => text(words).first().textContent(),
    widthOf: (testId) => page.getByTestId(testId).evaluate(({ style }) => style.width),
    // A recycling list keeps its rows in no particular order in the page.
    labelsOf: (testId) =>
      page
        .getByTestId(testId)
        .and(onScreen)
        .evaluateAll((elements) =>
          elements
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((element) => element.ariaLabel),
        ),
  };
}

export const test = base.extend({
  async user({ page }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(browserUser(page));
    expect(errors).toEqual([]);
  },
});
