import AxeBuilder from '@axe-core/playwright';

const TRANSLATION_KEY_PATTERN = /\b[a-z]+:[a-z]+[._A-Z]\w+|\{\{\w+|\bundefined\b|\bNaN\b/g;

async function findAccessibilityViolations(page) {
  const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa']);
  // The pages have no frames, so axe can skip the extra page that it opens to merge their results.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Lists the page's WCAG violations, untranslated keys and horizontal overflow. */
export async function findPageProblems(page) {
  const text = await page.locator('body').innerText();
  const overflows = await page.evaluate(() => document.documentElement.scrollWidth > innerWidth);
  const problems = [
    ...(await findAccessibilityViolations(page)),
    ...(text.match(TRANSLATION_KEY_PATTERN) ?? []),
    ...(overflows ? ['horizontal overflow'] : []),
  ];
  return problems.map((problem) => `${new URL(page.url()).pathname}: ${problem}`);
}
