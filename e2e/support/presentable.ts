import { expect, test, type Page } from '@playwright/test';
import { expectAccessible } from './fixtures';

const RAW_VALUE = /\b(?:[a-z]{1,20}_[a-z]{1,20}|undefined|NaN|Invalid Date)\b|\[object |\bnull\b/g;

const NAMELESS_CONTROL =
  /^ *- (?:button|link|checkbox|radio|radiogroup|switch|slider|tab|textbox|dialog)(?: \[.*|:.*)?$/gm;

// Text and controls past the window's sides, except in a strip that is made to scroll sideways.
const PAST_THE_SIDES = `[...document.querySelectorAll('[dir=auto], [tabindex], input, textarea')]
  .filter((element) => {
    const { left, right, width } = element.getBoundingClientRect();
    if (width === 0 || (left >= -1 && right <= innerWidth + 1)) return false;
    for (let parent = element; parent; parent = parent.parentElement)
      if (getComputedStyle(parent).overflowX === 'auto') return false;
    return true;
  })
  .map((element) => element.textContent || element.outerHTML)`;

const SMALL_TARGETS = `[...document.querySelectorAll('[role=button], [role=checkbox], [role=radio], [role=tab]')]
  .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44)
  .map((element) => element.ariaLabel || element.textContent)`;

/** What must hold on every screen, whatever it is for. */
export const expectPresentable = (page: Page, heading: string | RegExp) =>
  test.step(`${heading}`, async () => {
    await expect(page.getByRole('heading', { name: heading }).first()).toBeVisible();
    const outline = await page.locator('body').ariaSnapshot();
    expect(outline.match(RAW_VALUE), 'raw values').toBeNull();
    expect(outline.match(NAMELESS_CONTROL), 'controls with no name').toBeNull();
    expect(await page.evaluate(PAST_THE_SIDES), 'sideways overflow').toEqual([]);
    expect(await page.evaluate(SMALL_TARGETS), 'targets under 44 points').toEqual([]);
    await expectAccessible(page);
  });
