import { AxeBuilder } from '@axe-core/playwright';

import { ALL_STATES } from '@/test/e2e/states/all-states';
import { enterState } from '@/test/e2e/states/screen-state';
import { expect, test } from '@/test/e2e/support/fixtures';

for (const state of ALL_STATES) {
  test(`axe reports no serious finding in ${state.name}`, async ({
    page,
    app,
    touch,
  }) => {
    await enterState(state, { page, app, touch });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) =>
            `${id}: ${html.slice(0, 200)} ${failureSummary}`,
        ),
      );
    expect(findings).toEqual([]);
  });
}
