import { BOARD_STATES } from '@/test/e2e/states/board-states';
import { CONTACT_SHEET_STATES } from '@/test/e2e/states/contact-sheet-states';
import { CONTACT_INDEX_STATES } from '@/test/e2e/states/contact-index-states';
import { IMPORT_STATES } from '@/test/e2e/states/import-states';
import { LABELS_STATES } from '@/test/e2e/states/labels-states';
import { MEMOS_STATES } from '@/test/e2e/states/memos-states';
import { SETTINGS_STATES } from '@/test/e2e/states/settings-states';
import { SHELL_STATES } from '@/test/e2e/states/shell-states';

export const ALL_STATES = [
  ...BOARD_STATES,
  ...CONTACT_SHEET_STATES,
  ...CONTACT_INDEX_STATES,
  ...IMPORT_STATES,
  ...LABELS_STATES,
  ...MEMOS_STATES,
  ...SETTINGS_STATES,
  ...SHELL_STATES,
];
