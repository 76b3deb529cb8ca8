import type { ScreenState } from '@/test/e2e/states/screen-state';

export const SHELL_STATES: ScreenState[] = [
  { name: 'shell-not-found', path: '/unknown' },
  { name: 'shell-read-failure', scenario: 'read-failure' },
  { name: 'shell-newer-format', storedValues: { contacts: '{"version":2}' } },
  {
    name: 'shell-invalid-records',
    storedValues: { contacts: '{"version":1,"records":[{"id":7}]}' },
  },
];
