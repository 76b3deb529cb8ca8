import { ALL_STATES } from '@/test/e2e/states/all-states';
import { enterState } from '@/test/e2e/states/screen-state';
import { test } from '@/test/e2e/support/fixtures';

for (const state of ALL_STATES) {
  test(state.name, async ({ page, app, touch }, { project }) => {
    await enterState(state, { page, app, touch });
    await page.screenshot({
      path: `dist/screenshots/${project.name}/${state.name}.png`,
    });
  });
}
