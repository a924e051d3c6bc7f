import AxeBuilder from '@axe-core/playwright';
import { fixture } from '../support/fixtures';
import { expect, test } from './support/app';
import { threeFaces } from './support/photos';

/** Runs in the page: lists text that is cut off, and controls too small for a thumb. */
function findLayoutFaults() {
  const faults = [];
  const isShown = element => element.checkVisibility({ opacityProperty: true });
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!/\w/.test(node.data) || !isShown(node.parentElement)) {
      continue;
    }
    const range = document.createRange();
    range.selectNodeContents(node);
    const ink = range.getBoundingClientRect();
    const axes = new Set([
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ]);
    for (let parent = node.parentElement; parent; parent = parent.parentElement) {
      const frame = parent.getBoundingClientRect();
      for (const axis of axes) {
        const [property, start, end] = axis;
        const overflow = getComputedStyle(parent)[property];
        const isOutside = ink[start] < frame[start] - 1 || ink[end] > frame[end] + 1;
        const isScrolledAway = overflow === 'auto' || overflow === 'scroll';
        if (isScrolledAway) {
          axes.delete(axis);
        } else if (isOutside && (overflow === 'hidden' || parent.role === 'button')) {
          faults.push(`clipped: ${node.data}`);
        }
      }
    }
  }
  const controls = '[role=button], [role=radio], [role=switch], [role=slider], textarea';
  for (const control of [...document.querySelectorAll(controls)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) {
      faults.push(`small: ${control.ariaLabel}`);
    }
  }
  return faults;
}

async function visitEveryScreen(app, inspect) {
  const see = async (name, words) => {
    await expect(app.text(words).first()).toBeVisible();
    await inspect(name);
  };
  await see('empty-home', 'No photos yet');
  await app.choose(fixture('coffee.png'));
  await see('no-face', 'No face found');
  await app.tap('Back to Home');

  // The search is held up, so that its screen stays in sight.
  await app.page.evaluate(() => {
    const post = MessagePort.prototype.postMessage;
    const resumed = new Promise(resolve => (window.resume = resolve));
    MessagePort.prototype.postMessage = function (...message) {
      const send = () => post.apply(this, message);
      return message[0]?.type === 'APPLY' ? resumed.then(send) : send();
    };
  });
  await app.choose(await threeFaces());
  await see('detecting', 'Opening the photo');
  await app.page.evaluate(() => window.resume());
  await expect(app.picture('sharpened')).toBeAttached();
  await see('editor', 'Strength');
  await app.tap('Face 2');
  await app.tap(/^Restore/);
  await app.page.getByRole('switch', { name: 'Split' }).click();
  await see('editor-split', 'Sharpened');
  await app.tap('Someone missing?');
  await see('someone-missing', /Crop the photo closer/);
  await app.tap('Close');
  await app.tap('Save');
  await see('save', 'This uses 1 of your 3 free saves');
  await app.tap('Save photo');
  await see('saved', 'Keep editing');
  await app.tap('Done');
  await see('home', '3 faces');
  await app.tap('Settings');
  await see('settings', 'Haptics');
  await app.tap('Contact and Feedback');
  await app.tap('Send');
  await see('contact', 'Write a message first');
  await app.tap('Back');
  await app.tap('About and limitations');
  await see('about', 'It does not invent detail');
  await app.tap('Licences');
  await app.tap(/BlazeFace/);
  await see('licences', 'Apache License');
  await app.tap('Back');
  await app.tap('Close');
  await app.tap('Likeness Pro');
  await see('pro', '$0.00');
  await app.tap('Buy');
  await app.tap('Likeness Pro');
  await see('pro-owned', 'You have Pro');
}

async function turnOnLargeText(app) {
  await app.tap('Settings');
  await app.page.getByRole('switch', { name: 'Large text' }).click();
  await app.tap('Back');
}

const fontSizeOf = locator =>
  locator.evaluate(element => parseFloat(getComputedStyle(element).fontSize));

test.describe(() => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const percent of [100, 200]) {
    test(`check 11: Large text clips nothing, with system text at ${percent}%`, async ({
      app,
      page,
      context,
    }) => {
      const browser = await context.newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
      await app.start();
      await turnOnLargeText(app);
      await visitEveryScreen(app, async name => {
        await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
        expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
        if (name === 'editor') {
          expect(await fontSizeOf(app.text(/^Strength$/))).toBeCloseTo((16 * 1.3 * percent) / 100);
        }
      });
    });
  }
});

test('every screen has its labels, roles and contrast', async ({ app, page }) => {
  await visitEveryScreen(app, async name => {
    await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
    const audit = new AxeBuilder({ page }).setLegacyMode().withTags(['wcag2a', 'wcag2aa']);
    const { violations } = await audit.analyze();
    const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft([...faults, ...(await page.evaluate(findLayoutFaults))], name).toEqual([]);
  });
});

test('the layout check notices text that is cut off', async ({ app, page }) => {
  await app.button('Choose photo').evaluate(({ style }) => (style.maxWidth = '20px'));
  await page.addStyleTag({
    content: '* { white-space: nowrap !important; flex-shrink: 0 !important }',
  });
  await app.text('Choose photo').evaluate(({ style }) => (style.maxWidth = 'none'));
  expect(await page.evaluate(findLayoutFaults)).toContain('clipped: Choose photo');
});
