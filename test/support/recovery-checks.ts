import { clampCardPosition } from '@/lib/board/geometry';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings-schema';
import type { ApplicationState } from '@/lib/state/application-state';
import { COLLECTION_NAMES } from '@/lib/storage/collections';
import { buildCards } from '@/test/support/application-fixtures';
import {
  buildContacts,
  buildLabels,
  buildMemo,
} from '@/test/support/record-factories';

/** The field that a load may repair after an interrupted change to its record. */
const REPAIRABLE_FIELDS = { labels: 'name', memos: 'contactId' };

/**
 * Builds records that fill more than one key of each list collection. The cards,
 * and the links and memos of the first contact and the first label, span keys too.
 */
export function buildMultiKeyRecords() {
  const contacts = [...buildCards(110), ...buildContacts(95)].map(
    (contact) => ({ ...contact, tilt: 3 }),
  );
  const labels = buildLabels(105);
  const contactLabels = labels.flatMap((label, index) => [
    { contactId: contacts[0]!.id, labelId: label.id },
    { contactId: contacts[index + 1]!.id, labelId: labels[0]!.id },
  ]);
  const memos = Array.from({ length: 105 }, (_, index) =>
    buildMemo({ contactId: contacts[index % 2 === 0 ? 0 : index]!.id }),
  );
  const settings = [{ ...DEFAULT_SETTINGS, maxZ: 1 }];
  return { contacts, labels, contactLabels, memos, settings };
}

function getCollection(
  state: ApplicationState,
  name,
): ReadonlyMap<string, object> {
  if (name !== 'settings') return state[name];
  // Each load derives maxZ again, so `cardsAboveMaxZ` checks it instead.
  return new Map([[name, { ...state.settings, maxZ: undefined }]]);
}

/** Serializes `record` independently of field order and of undefined fields. */
function serializeRecord(record = {}, ignoredField?: string) {
  const fields = Object.keys(record).filter((field) => field !== ignoredField);
  return JSON.stringify(record, fields.sort());
}

/**
 * Describes each record of `loadedState` whose value, or absence, occurs in none of
 * `states`: the last state that was reported as saved, and every later one.
 */
function findUnexpectedRecords(
  loadedState: ApplicationState,
  states: ApplicationState[],
) {
  return COLLECTION_NAMES.flatMap((name) => {
    const loadedRecords = getCollection(loadedState, name);
    const collections = [
      ...new Set(states.map((state) => getCollection(state, name))),
    ];
    const ids = new Set(
      [loadedRecords, ...collections].flatMap((records) => [...records.keys()]),
    );
    return [...ids].flatMap((id) => {
      const versions = new Set(collections.map((records) => records.get(id)));
      const ignoredField =
        versions.size > 1 ? REPAIRABLE_FIELDS[name] : undefined;
      const loadedValue = serializeRecord(loadedRecords.get(id), ignoredField);
      const isExpected = [...versions].some(
        (version) => serializeRecord(version, ignoredField) === loadedValue,
      );
      return isExpected ? [] : [`${name} ${id} loaded as ${loadedValue}`];
    });
  });
}

/** Asserts that a launch lost nothing of `states` and that its records are consistent. */
export function expectRecovery(
  loadedState: ApplicationState,
  states: ApplicationState[],
) {
  const { contacts, labels, contactLabels, memos, settings } = loadedState;
  const labelNames = [...labels.values()].map(({ name }) => name.toLowerCase());
  expect({
    loadStatus: loadedState.loadStatus,
    invalidRecordCount: loadedState.invalidRecordCount,
    unexpectedRecords: findUnexpectedRecords(loadedState, states),
    danglingLinks: [...contactLabels.values()].filter(
      (link) => !contacts.has(link.contactId) || !labels.has(link.labelId),
    ),
    danglingMemos: [...memos.values()].filter(
      ({ contactId }) => contactId && !contacts.has(contactId),
    ),
    cardsOutsideCanvas: [...contacts.values()].filter(({ x, y }) => {
      const position = clampCardPosition({ x, y });
      return position.x !== x || position.y !== y;
    }),
    cardsAboveMaxZ: [...contacts.values()].filter(({ z }) => z > settings.maxZ),
    duplicateLabelNames: labelNames.filter(
      (name, index) => labelNames.indexOf(name) !== index,
    ),
  }).toEqual({
    loadStatus: 'ready',
    invalidRecordCount: 0,
    unexpectedRecords: [],
    danglingLinks: [],
    danglingMemos: [],
    cardsOutsideCanvas: [],
    cardsAboveMaxZ: [],
    duplicateLabelNames: [],
  });
}
