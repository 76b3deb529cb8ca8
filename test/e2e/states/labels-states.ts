import { TAPE_COLOURS } from '@/lib/labels/label-schema';
import type { ScreenState } from '@/test/e2e/states/screen-state';
import { getCentre } from '@/test/e2e/support/touch-driver';
import { buildContact, buildLabel } from '@/test/support/record-factories';

function buildLongTextRecords() {
  const labels = [
    'Neighbourhood allotment people',
    'W'.repeat(30),
    'أصدقاء الجامعة',
    '大学の友だち',
    'Сусіди 🌻',
    'Kraft',
    'Grey',
  ].map((name, order) =>
    buildLabel({
      id: `label-${order}`,
      name,
      order,
      tapeColour: TAPE_COLOURS[order],
    }),
  );
  const contacts = [
    buildContact({
      name: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
      role: 'Senior landscape conservation officer',
    }),
    buildContact({ name: 'ليلى حداد', role: 'مهندسة', colour: 'mint' }),
    buildContact({ name: '林小雨', role: '建筑师', colour: 'lilac' }),
  ];
  const contactLabels = contacts.flatMap((contact) =>
    labels.map((label) => ({ contactId: contact.id, labelId: label.id })),
  );
  return { labels, contacts, contactLabels };
}

const LONG_TEXT_RECORDS = buildLongTextRecords();
const ONE_LABEL_RECORDS = { labels: [buildLabel({ id: 'work' })] };

export const LABELS_STATES: ScreenState[] = [
  { name: 'labels-empty', path: '/labels' },
  { name: 'labels-suggestions', path: '/labels', records: ONE_LABEL_RECORDS },
  { name: 'labels-full', path: '/labels', scenario: 'sample' },
  { name: 'labels-long-text', path: '/labels', records: LONG_TEXT_RECORDS },
  {
    name: 'labels-dragging',
    path: '/labels',
    scenario: 'sample',
    async prepare({ page, touch }) {
      const { x, y } = await getCentre(
        page.getByTestId('label-drag-handle').first(),
      );
      await touch.start({ x, y });
      await touch.move([{ x, y: y + 140 }]);
    },
  },
  {
    name: 'labels-menu',
    path: '/labels',
    scenario: 'sample',
    prepare: ({ app }) => app.tapButton('Options for Family'),
  },
  {
    name: 'labels-delete',
    path: '/labels',
    scenario: 'sample',
    async prepare({ app }) {
      await app.tapButton('Options for Family');
      await app.tapButton('Delete label');
    },
  },
  { name: 'labels-editor-new', path: '/label/new' },
  {
    name: 'labels-editor-long-text',
    path: '/label/label-0/edit',
    records: LONG_TEXT_RECORDS,
  },
  {
    name: 'labels-editor-duplicate',
    path: '/label/new',
    records: ONE_LABEL_RECORDS,
    async prepare({ page, app }) {
      await page.getByLabel('Label name').fill('work');
      await app.tapButton('Save');
    },
  },
  {
    name: 'labels-editor-discard',
    path: '/label/new',
    async prepare({ page, app }) {
      await page.getByLabel('Label name').fill('Book club');
      await app.tapButton('Close');
    },
  },
  { name: 'labels-board', path: '/label/follow-up', scenario: 'sample' },
  {
    name: 'labels-board-removed',
    path: '/label/work',
    scenario: 'sample',
    prepare: ({ page }) =>
      page
        .getByRole('button', { name: /^Take / })
        .first()
        .tap(),
  },
  {
    name: 'labels-board-long-text',
    path: '/label/label-0',
    records: LONG_TEXT_RECORDS,
  },
  {
    name: 'labels-board-empty',
    path: '/label/work',
    records: ONE_LABEL_RECORDS,
  },
  { name: 'labels-board-missing', path: '/label/unknown' },
  { name: 'labels-people', path: '/label/work/people', scenario: 'sample' },
  {
    name: 'labels-people-no-results',
    path: '/label/work/people',
    scenario: 'sample',
    prepare: ({ page }) => page.getByLabel('Search').fill('zzz'),
  },
  {
    name: 'labels-people-no-contacts',
    path: '/label/work/people',
    records: ONE_LABEL_RECORDS,
  },
];
