import { DEFAULT_SETTINGS } from '@/lib/settings/settings-schema';
import { loadData } from '@/lib/state/actions/data-actions';
import { setBoardLocked } from '@/lib/state/actions/settings-actions';
import { selectSortedLabels, selectViewport } from '@/lib/state/selectors';
import {
  getContact,
  getToastMessages,
  launchApplication,
} from '@/test/support/application-fixtures';
import { createAsyncStorageDouble } from '@/test/support/async-storage-double';
import {
  buildLabel,
  buildMemo,
  buildPinnedContact,
} from '@/test/support/record-factories';
import { createPopulatedStore } from '@/test/support/storage-fixtures';
import { loadTestApplication } from '@/test/support/test-services';

describe('repairs', () => {
  const dana = buildPinnedContact({ x: -50, y: 9000, z: 12 });
  const label = buildLabel();
  const memo = buildMemo({ contactId: 'missing' });
  const validLink = { contactId: dana.id, labelId: label.id };
  const records = {
    contacts: [dana],
    labels: [label, buildLabel({ name: 'WORK', order: 1 })],
    contactLabels: [
      validLink,
      { ...validLink, contactId: 'missing' },
      { ...validLink, labelId: 'missing' },
    ],
    memos: [memo],
    settings: [
      {
        ...DEFAULT_SETTINGS,
        boardScale: 2,
        boardOffsetX: -9000,
        boardOffsetY: 7000,
      },
    ],
  };

  it('drop links to missing records', async () => {
    const { app } = await loadTestApplication(records);

    expect([...app.state.getState().contactLabels.values()]).toEqual([
      validLink,
    ]);
  });

  it('unlink a memo from a missing contact', async () => {
    const { app } = await loadTestApplication(records);

    expect(app.state.getState().memos.get(memo.id)).toEqual({
      ...memo,
      contactId: undefined,
    });
  });

  it('raise maxZ to the highest z', async () => {
    const { app } = await loadTestApplication(records);

    expect(app.state.getState().settings.maxZ).toBe(12);
  });

  it('clamp a card to the canvas', async () => {
    const { app } = await loadTestApplication(records);

    expect(getContact(app, dana.id)).toMatchObject({ x: 0, y: 2870 });
  });

  it('clamp the viewport to the canvas', async () => {
    const { app } = await loadTestApplication(records);

    expect(selectViewport(app.state.getState())).toEqual({
      scale: 2,
      offsetX: -1817,
      offsetY: 2680,
    });
  });

  it.each([
    [
      ['Work', 'WORK', 'work'],
      ['Work', 'WORK 2', 'work 3'],
    ],
    [
      ['Work', 'Work', 'Work 2'],
      ['Work', 'Work 3', 'Work 2'],
    ],
    [
      ['a'.repeat(30), 'a'.repeat(30)],
      ['a'.repeat(30), `${'a'.repeat(28)} 2`],
    ],
  ])('number the duplicate label names in %j', async (names, expectedNames) => {
    const labels = names.map((name, order) => buildLabel({ name, order }));
    const { app } = await loadTestApplication({ labels });

    expect(
      selectSortedLabels(app.state.getState()).map(({ name }) => name),
    ).toEqual(expectedNames);
  });

  it('write nothing', async () => {
    const { store } = await loadTestApplication(records);

    expect(store.writeLog).toEqual([]);
  });

  it('store a numbered label name with the next write', async () => {
    const { app, store } = await loadTestApplication(records);

    setBoardLocked(app, true);
    await app.writeQueue.flush();

    expect(store.getRecords('labels')[1]?.name).toBe('WORK 2');
  });
});

it.each([
  ['truncated JSON', '{"version":1,"reco', 'failed'],
  ['a newer format version', '{"version":2}', 'unsupported-format'],
])('reports %s and writes nothing', async (_, value, expectedStatus) => {
  const storage = createAsyncStorageDouble({ memos: value });

  const app = await launchApplication(storage);

  expect(app.state.getState().loadStatus).toBe(expectedStatus);
  expect(storage.writtenKeys).toEqual([]);
});

it('loads on a retry after a failed read', async () => {
  const { app, store } = await loadTestApplication();
  store.failNextRead();
  await loadData(app);

  await loadData(app);

  expect(app.state.getState().loadStatus).toBe('ready');
});

it('counts invalid records in a notice', async () => {
  const { storage } = await createPopulatedStore({
    contacts: [buildPinnedContact({ x: NaN }), buildPinnedContact()],
    memos: [buildMemo({ text: '' })],
  });

  const app = await launchApplication(storage);

  expect(getToastMessages(app)).toEqual([
    "2 saved items couldn't be read. Nothing was deleted.",
  ]);
});
