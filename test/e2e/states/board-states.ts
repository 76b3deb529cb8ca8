import type { ScreenState } from '@/test/e2e/states/screen-state';
import { getCard } from '@/test/e2e/support/board-driver';
import { getCentre } from '@/test/e2e/support/touch-driver';
import {
  buildContact,
  buildLabel,
  buildMemos,
  buildPinnedContact,
} from '@/test/support/record-factories';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings-schema';

const LABELS = (['sky', 'coral', 'mint', 'kraft', 'grey'] as const).map(
  (tapeColour, order) => buildLabel({ name: tapeColour, tapeColour, order }),
);

const LONG_TEXT_CONTACTS = [
  {
    id: 'long',
    name: 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff',
    role: 'Deputy regional director of operations',
  },
  { name: '林小雨', role: '建筑师' },
  { name: 'نور حداد', role: 'طبيبة أسنان' },
  { name: 'Оксана Верес', role: 'Перекладачка' },
  { name: '🌻 Mia' },
  { name: 'Χρήστος Λάμπρου', company: 'Αιγαίο' },
].map((fields, index) =>
  buildPinnedContact({
    ...fields,
    colour: (['yellow', 'coral', 'mint', 'sky', 'lilac', 'coral'] as const)[
      index
    ],
    x: 820 + (index % 2) * 190,
    y: 1240 + Math.floor(index / 2) * 160,
    tilt: index - 3,
  }),
);

function createSearchStep(query: string): ScreenState['prepare'] {
  return async ({ app, page }) => {
    await app.tapButton('Find on board');
    await page.getByRole('textbox', { name: 'Find on board' }).fill(query);
  };
}

export const BOARD_STATES: ScreenState[] = [
  { name: 'board-empty' },
  {
    name: 'board-empty-with-contacts',
    records: { contacts: [buildContact()] },
  },
  { name: 'board-full', scenario: 'sample' },
  {
    name: 'board-dragging',
    scenario: 'sample',
    async prepare({ page, touch }) {
      const start = await getCentre(getCard(page, 'Zoë Lindqvist'));
      await touch.start(start);
      await touch.move([{ x: start.x + 90, y: start.y + 50 }]);
    },
  },
  {
    name: 'board-menu',
    scenario: 'sample',
    prepare: async ({ page, touch }) =>
      touch.longPress(await getCentre(getCard(page, 'Mum'))),
  },
  {
    name: 'board-tidied',
    scenario: 'sample',
    prepare: ({ app }) => app.tapButton('Tidy'),
    settleTimeMs: 1000,
  },
  {
    name: 'board-locked',
    scenario: 'sample',
    prepare: ({ page }) =>
      page.getByRole('switch', { name: 'Lock board' }).tap(),
  },
  {
    name: 'board-search',
    scenario: 'sample',
    prepare: createSearchStep('an'),
    settleTimeMs: 1600,
  },
  {
    name: 'board-search-no-match',
    scenario: 'sample',
    prepare: createSearchStep('zzz'),
  },
  {
    name: 'board-no-card-in-view',
    records: {
      contacts: [buildPinnedContact()],
      settings: [{ ...DEFAULT_SETTINGS, boardOffsetX: -9000 }],
    },
  },
  {
    name: 'board-long-text',
    records: {
      contacts: LONG_TEXT_CONTACTS,
      labels: LABELS,
      contactLabels: LABELS.map(({ id }) => ({
        contactId: 'long',
        labelId: id,
      })),
      memos: buildMemos(12, { contactId: 'long' }),
    },
  },
  {
    name: 'board-save-failure',
    scenario: 'write-failure',
    records: { contacts: LONG_TEXT_CONTACTS },
    prepare: ({ app }) => app.tapButton('Shuffle'),
  },
];
