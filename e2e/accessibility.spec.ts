import AxeBuilder from '@axe-core/playwright';

import { screenStates, waitForStableScreen } from './states';
import { expect, test } from './support/app';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

for (const [stateName, openState] of screenStates) {
  test(`${stateName} has no WCAG AA violation`, async ({ page }) => {
    await openState(page);
    await waitForStableScreen(page);
    // The preview's frame runs no script, so axe cannot enter it.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ iframes: false })
      .withTags(WCAG_TAGS)
      .analyze();
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    expect(findings).toEqual([]);
  });
}
