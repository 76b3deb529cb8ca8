import type { Contact } from '@/lib/contacts/contact-schema';
import { TAPE_COLOURS } from '@/lib/labels/label-schema';
import type { ScreenState } from '@/test/e2e/states/screen-state';
import {
  buildLabel,
  buildMemo,
  buildPinnedContact,
} from '@/test/support/record-factories';

const SAMPLE_SHEET = { path: '/contact/dana-ruiz', scenario: 'sample' };
const NEW_SHEET = { path: '/contact/new' };

function getLaunchOptions(fields: Partial<Contact>) {
  return {
    path: '/contact/a',
    records: { contacts: [buildPinnedContact({ id: 'a', ...fields })] },
  };
}

const MAX_LENGTH_TEXT = getLaunchOptions({
  name: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad Junior',
  role: 'Deputy head of conservation and historic buildings',
  phone: '+44 (0)20 7946 0958 ext. 212',
  email: 'maximiliana.wolfeschlegelsteinhausen@conservation.example.com',
  address: 'Flat 4, The Old Granary\n12 Orchard Row\nLondon',
  birthdayMonth: 9,
  birthdayDay: 28,
  birthdayYear: 1948,
  notes: 'Met at the spring regatta and talked about lofts. '.repeat(99),
  colour: 'lilac',
});

const scrollToEnd: ScreenState['prepare'] = ({ page }) =>
  page.getByRole('button', { name: 'Delete contact' }).scrollIntoViewIfNeeded();

export const CONTACT_SHEET_STATES: ScreenState[] = [
  { name: 'sheet-full', ...SAMPLE_SHEET },
  { name: 'sheet-new', ...NEW_SHEET },
  { name: 'sheet-longest-text', ...MAX_LENGTH_TEXT },
  {
    name: 'sheet-longest-notes',
    ...MAX_LENGTH_TEXT,
    async prepare(fixtures) {
      await scrollToEnd(fixtures);
      await fixtures.page
        .getByLabel('Notes')
        .evaluate((input) => input.scrollTo(0, 100));
    },
  },
  {
    name: 'sheet-other-scripts',
    ...getLaunchOptions({
      name: '林小雨 🌻',
      role: 'Перекладачка',
      company: 'مكتبة النور',
      phone: '٠٢٠ ٧٩٤٦ ٠٩٥٨',
      notes: 'Χρήστος, Thanh Nguyễn, नमस्ते',
      colour: 'mint',
      pinned: false,
    }),
  },
  {
    name: 'sheet-many-labels',
    path: '/contact/a',
    records: {
      contacts: [buildPinnedContact({ id: 'a', colour: 'sky' })],
      labels: Array.from({ length: 200 }, (_, order) =>
        buildLabel({
          id: `label-${order}`,
          name: order === 1 ? 'Wednesday evening woodworkers' : `Club ${order}`,
          tapeColour: TAPE_COLOURS[order % TAPE_COLOURS.length],
          order,
        }),
      ),
      contactLabels: [1, 5, 150].map((order) => ({
        contactId: 'a',
        labelId: `label-${order}`,
      })),
      memos: [
        buildMemo({ contactId: 'a', text: 'Ask about the loft. '.repeat(24) }),
      ],
    },
    prepare: scrollToEnd,
  },
  {
    name: 'sheet-email-warning',
    ...getLaunchOptions({ email: 'dana@example', colour: 'coral' }),
  },
  {
    name: 'sheet-emptied-name',
    ...SAMPLE_SHEET,
    prepare: ({ page }) => page.getByLabel('Name', { exact: true }).clear(),
  },
  {
    name: 'sheet-first-birthday',
    ...getLaunchOptions({}),
    prepare: ({ app }) => app.tapButton(/^Birthday/),
  },
  {
    name: 'sheet-rejected-birthday',
    ...getLaunchOptions({ birthdayMonth: 2, birthdayDay: 29 }),
    async prepare({ app, page }) {
      await app.tapButton(/^Birthday/);
      await page.getByLabel('Date').fill('2023-02-28');
    },
  },
  {
    name: 'sheet-delete-dialog',
    ...SAMPLE_SHEET,
    prepare: ({ app }) => app.tapButton('Delete contact'),
  },
  {
    name: 'sheet-discard-dialog',
    ...NEW_SHEET,
    async prepare({ app, page }) {
      await page.getByLabel('Phone').fill('020 7946 0958');
      await app.tapButton('Close');
    },
  },
  {
    name: 'sheet-no-mail',
    ...getLaunchOptions({ email: 'dana@example.com' }),
    scenario: 'no-mail',
    prepare: ({ app }) => app.tapButton('Email'),
  },
  {
    name: 'sheet-write-failure',
    ...getLaunchOptions({}),
    scenario: 'write-failure',
    async prepare({ page }) {
      await page.getByLabel('Role').fill('Architect');
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'sheet-not-found', path: '/contact/unknown' },
];
