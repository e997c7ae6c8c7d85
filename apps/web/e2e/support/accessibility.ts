import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_22_AA_TAGS = [
  'wcag2a',
  'wcag2aa',
  'wcag21a',
  'wcag21aa',
  'wcag22aa',
];

export async function expectNoAxeViolations(page, stateName) {
  // Injecting axe takes longer than most checks, so a page gets it only once.
  const axeSource = (await page.evaluate(() => 'axe' in window))
    ? ';'
    : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  const descriptions = violations.map(
    ({ id, nodes }) =>
      `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
  );
  expect.soft(descriptions, stateName).toEqual([]);
}
