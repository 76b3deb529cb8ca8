import type { ScreenState } from '@/test/e2e/states/screen-state';

const path = '/settings';

const eraseEverything: ScreenState['prepare'] = async ({ app }) => {
  await app.tapButton('Erase everything');
  await app.tapButton('Erase for good');
};

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings', path },
  {
    name: 'settings-dark-chosen',
    path,
    prepare: ({ page }) => page.getByRole('radio', { name: 'Dark' }).tap(),
  },
  {
    name: 'settings-invalid-records',
    path,
    storedValues: { contacts: '{"version":1,"records":[{"id":7}]}' },
    prepare: ({ app }) => app.tapButton('Dismiss message'),
  },
  {
    name: 'settings-erase-confirmation',
    path,
    scenario: 'sample',
    prepare: ({ app }) => app.tapButton('Erase everything'),
  },
  {
    name: 'settings-erased',
    path,
    scenario: 'sample',
    prepare: eraseEverything,
  },
  {
    name: 'settings-erase-failure',
    path,
    scenario: 'write-failure',
    prepare: eraseEverything,
  },
  { name: 'settings-licences', path: '/licences' },
];
