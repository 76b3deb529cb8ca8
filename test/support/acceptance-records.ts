import {
  buildContact,
  buildLabel,
  buildMemo,
  buildPinnedContact,
} from '@/test/support/record-factories';

/** Kenji's card covers the lower right corner of Dana's. */
export function buildOverlappingCards() {
  return [
    buildPinnedContact({ x: 850, y: 1400 }),
    buildPinnedContact({ name: 'Kenji Mori', x: 960, y: 1480, z: 2 }),
  ];
}

export const ARRANGED_CARDS = [
  { name: 'Amara', x: 40, y: 40, tilt: 0 },
  { name: 'ben', x: 230, y: 40, tilt: 0 },
  { name: 'Chloé', x: 420, y: 40, tilt: 0 },
  { name: 'Dana', x: 610, y: 40, tilt: 0 },
  { name: 'Émile', x: 800, y: 40, tilt: 0 },
  { name: 'Farah', x: 40, y: 190, tilt: 0 },
  { name: 'Zoë', x: 230, y: 190, tilt: 0 },
];

export function buildUnarrangedCards() {
  return ['Dana', 'Zoë', 'Amara', 'Farah', 'Chloé', 'Émile', 'ben'].map(
    (name, index) =>
      buildPinnedContact({
        name,
        x: 820 + (index % 3) * 90,
        y: 1200 + index * 70,
        z: index + 1,
        tilt: index - 3.5,
      }),
  );
}

/** Only Noor both matches "sail" and is unpinned. */
export function buildSearchRecords() {
  return {
    contacts: [
      buildContact({
        name: 'Noor Haddad',
        notes: 'Met at the sailing weekend',
      }),
      buildPinnedContact({ notes: 'Loves sailing' }),
      buildContact({ name: 'Omar Pell' }),
    ],
  };
}

/** One pinned contact with an email address, one label and one memo. */
export function buildLinkedRecords() {
  const contact = buildPinnedContact({ email: 'dana@example.com' });
  const label = buildLabel();
  return {
    contacts: [contact],
    labels: [label],
    contactLabels: [{ contactId: contact.id, labelId: label.id }],
    memos: [buildMemo({ text: 'Send the floor plan', contactId: contact.id })],
  };
}
