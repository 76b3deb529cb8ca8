import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  buildContact,
  buildLabel,
  buildLabels,
} from '@/test/support/record-factories';
import {
  advanceTime,
  press,
  renderApp,
  typeText,
} from '@/test/support/render-app';

const work = buildLabel({ id: 'work', name: 'Work', tapeColour: 'sky' });

async function openNewLabel(labels = [work]) {
  const app = await renderApp({ url: '/labels', records: { labels } });
  await press('button', 'New label');
  return app;
}

function openWorkEditor(labels = [work]) {
  return renderApp({ url: '/label/work/edit', records: { labels } });
}

async function saveName(name: string) {
  await typeText('Label name', name);
  await press('button', 'Save');
}

describe('a new label', () => {
  it('is stored with its sanitized name and its colour', async () => {
    const { store } = await openNewLabel([]);
    await press('radio', 'Kraft');
    await saveName('  Book   club ');
    expect(store.getRecords('labels')).toMatchObject([
      { name: 'Book club', tapeColour: 'kraft' },
    ]);
  });

  it('closes its sheet without confirmation once saved', async () => {
    const { getPathname } = await openNewLabel();
    await saveName('Book club');
    expect(getPathname()).toBe('/labels');
  });

  it('is created once, with no error, on a double tap', async () => {
    const { store } = await openNewLabel([]);
    await typeText('Label name', 'Book club');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await press('button', 'Save');
    expect(store.getRecords('labels')).toHaveLength(1);
    expect(screen.queryByText(/already have/)).toBeNull();
  });

  it("is saved by the keyboard's return key", async () => {
    const { store } = await openNewLabel([]);
    await typeText('Label name', 'Book club');
    fireEvent(screen.getByLabelText('Label name'), 'submitEditing');
    await advanceTime();
    expect(store.getRecords('labels')).toHaveLength(1);
  });

  it('is applied to the contact that it was created for', async () => {
    const dana = buildContact();
    const { store } = await renderApp({
      url: `/label/new?contactId=${dana.id}`,
      records: { contacts: [dana] },
    });
    await saveName('Book club');
    expect(store.getRecords('contactLabels')).toEqual([
      { contactId: dana.id, labelId: store.getRecords('labels')[0]!.id },
    ]);
  });

  it('keeps the typed name at the label limit', async () => {
    await openNewLabel(buildLabels(200));
    await saveName('Book club');
    expect(
      screen.getByText('Pinfolk holds up to 200 labels'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Label name')).toHaveDisplayValue('Book club');
  });
});

describe('the name field', () => {
  it.each([
    ['a blank name', ' \u200b ', 'Give the label a name'],
    ['a name in use', ' wORK', 'You already have a label called “Work”'],
  ])('refuses %s with an inline error', async (_, name, message) => {
    const { store } = await openNewLabel();
    await saveName(name);
    expect(screen.getByText(message)).toBeVisible();
    expect(store.getRecords('labels')).toEqual([work]);
  });

  it('saves once an error is corrected', async () => {
    const { store } = await openNewLabel();
    await saveName('Work');
    await saveName('Workshop');
    expect(store.getRecords('labels')).toHaveLength(2);
  });

  it('stops at 30 characters and shows the counter', async () => {
    await openNewLabel();
    await typeText('Label name', 'a'.repeat(40));
    expect(screen.getByText('30/30')).toBeVisible();
  });

  it('updates the preview while typing', async () => {
    await openNewLabel();
    await typeText('Label name', 'Book club');
    const options = { includeHiddenElements: true };
    const preview = within(screen.getByTestId('label-preview', options));
    expect(preview.getByText('Book club', options)).toBeOnTheScreen();
  });
});

describe('an existing label', () => {
  it('changes colour and keeps its name', async () => {
    const { store } = await openWorkEditor();
    await press('radio', 'Grey');
    await press('button', 'Save');
    expect(store.getRecords('labels')).toEqual([
      { ...work, tapeColour: 'grey' },
    ]);
  });

  it('can change only the case of its name', async () => {
    const { store } = await openWorkEditor();
    await saveName('WORK');
    expect(store.getRecords('labels')).toEqual([{ ...work, name: 'WORK' }]);
  });

  it("cannot take another label's name", async () => {
    await openWorkEditor([work, buildLabel({ name: 'Family', order: 1 })]);
    await saveName('family');
    expect(screen.getByText(/already have a label/)).toBeVisible();
  });
});

describe('closing the editor', () => {
  it('requires no confirmation when nothing changed', async () => {
    const { getPathname } = await openNewLabel();
    await press('button', 'Close');
    expect(getPathname()).toBe('/labels');
  });

  it('keeps the typed name on Keep editing', async () => {
    await openNewLabel();
    await typeText('Label name', 'Book club');
    await press('button', 'Close');
    await press('button', 'Keep editing');
    expect(screen.getByLabelText('Label name')).toHaveDisplayValue('Book club');
  });

  it('requires confirmation again after Keep editing', async () => {
    await openNewLabel();
    await typeText('Label name', 'Book club');
    await press('button', 'Close');
    await press('button', 'Keep editing');
    await press('button', 'Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes on Discard', async () => {
    const { getPathname } = await openNewLabel();
    await typeText('Label name', 'Book club');
    await press('button', 'Close');
    await press('button', 'Discard');
    expect(getPathname()).toBe('/labels');
  });

  it('stores nothing on Discard', async () => {
    const { store } = await openNewLabel();
    await typeText('Label name', 'Book club');
    await press('button', 'Close');
    await press('button', 'Discard');
    expect(store.getRecords('labels')).toEqual([work]);
  });
});
