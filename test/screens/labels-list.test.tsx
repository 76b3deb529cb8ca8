import { screen } from '@testing-library/react-native';

import { buildContact, buildLabel } from '@/test/support/record-factories';
import {
  performAccessibilityAction,
  press,
  renderApp,
} from '@/test/support/render-app';

const dana = buildContact();
const RECORDS = {
  contacts: [dana],
  labels: [
    buildLabel({ id: 'friends', name: 'Friends', order: 2 }),
    buildLabel({ id: 'work', name: 'Work', order: 0 }),
    buildLabel({ id: 'family', name: 'Family', order: 1 }),
  ],
  contactLabels: [{ contactId: dana.id, labelId: 'work' }],
};

function renderLabels() {
  return renderApp({ url: '/labels', records: RECORDS });
}

function getButtonNames(name: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name })
    .map(({ props }) => props.accessibilityLabel);
}

function getLabelOrder() {
  return getButtonNames(/, \d+ (person|people)$/).map(
    (name) => name.split(',')[0],
  );
}

async function openDeleteDialog() {
  await press('button', 'Options for Work');
  await press('button', 'Delete label');
}

describe('label suggestions', () => {
  it('lists five names', async () => {
    await renderApp({ url: '/labels' });
    expect(getButtonNames(/^Add /)).toEqual([
      'Add Work',
      'Add Family',
      'Add Friends',
      'Add Services',
      'Add Follow up',
    ]);
  });

  it('stores no label before a press', async () => {
    const { store } = await renderApp({ url: '/labels' });
    expect(store.getRecords('labels')).toEqual([]);
  });

  it('creates only the one that is pressed', async () => {
    const { store } = await renderApp({ url: '/labels' });
    await press('button', 'Add Family');
    expect(store.getRecords('labels')).toMatchObject([
      { name: 'Family', tapeColour: 'mint' },
    ]);
  });

  it('lists the remaining suggestions after one is created', async () => {
    await renderApp({ url: '/labels' });
    await press('button', 'Add Family');
    expect(getButtonNames(/^Add /)).toEqual([
      'Add Work',
      'Add Friends',
      'Add Services',
      'Add Follow up',
    ]);
  });
});

describe('a label row', () => {
  it('opens its label board', async () => {
    const { getPathname } = await renderLabels();
    await press('button', 'Work, 1 person');
    expect(getPathname()).toBe('/label/work');
  });

  it('opens the editor from its menu', async () => {
    const { getPathname } = await renderLabels();
    await press('button', 'Options for Work');
    await press('button', 'Edit label');
    expect(getPathname()).toBe('/label/work/edit');
  });
});

describe('the order of labels', () => {
  it('follows the stored order', async () => {
    await renderLabels();
    expect(getLabelOrder()).toEqual(['Work', 'Family', 'Friends']);
  });

  it('keeps Move down from the menu after a restart', async () => {
    const { restart } = await renderLabels();
    await press('button', 'Options for Work');
    await press('button', 'Move down');
    await restart('/labels');
    expect(getLabelOrder()).toEqual(['Family', 'Work', 'Friends']);
  });

  it('changes with the Move up accessibility action', async () => {
    await renderLabels();
    await performAccessibilityAction(
      screen.getByRole('button', { name: /^Friends,/ }),
      'Move up',
    );
    expect(getLabelOrder()).toEqual(['Work', 'Friends', 'Family']);
  });

  it.each([
    ['first', /^Work,/, 'Move down'],
    ['last', /^Friends,/, 'Move up'],
  ])('offers the %s label only the possible move', async (_, name, action) => {
    await renderLabels();
    expect(
      screen.getByRole('button', { name }).props.accessibilityActions,
    ).toEqual([{ name: action, label: action }]);
  });
});

describe('deleting a label', () => {
  it('states that the contacts are kept', async () => {
    await renderLabels();
    await openDeleteDialog();
    expect(screen.getByText(/Your contacts stay/)).toBeOnTheScreen();
  });

  it('keeps the label on Cancel', async () => {
    await renderLabels();
    await openDeleteDialog();
    await press('button', 'Cancel');
    expect(getLabelOrder()).toContain('Work');
  });

  it('removes the label and its links but not its contacts', async () => {
    const { store } = await renderLabels();
    await openDeleteDialog();
    await press('button', 'Delete');
    expect(getLabelOrder()).toEqual(['Family', 'Friends']);
    expect(store.getRecords('contactLabels')).toEqual([]);
    expect(store.getRecords('contacts')).toEqual([dana]);
  });

  it('restores the label and its people on Undo', async () => {
    await renderLabels();
    await openDeleteDialog();
    await press('button', 'Delete');
    await press('button', 'Undo');
    expect(
      screen.getByRole('button', { name: 'Work, 1 person' }),
    ).toBeVisible();
  });
});
