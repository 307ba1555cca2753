import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { defineConsoleStateTests } from '../support/consoleStates';

defineConsoleStateTests(async (page, name) => {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const problems = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
    expect.soft(problems, `${name} in the ${colorScheme} theme`).toEqual([]);
  }
});
