import { isCardInRectangle } from '@/lib/board/geometry';
import {
  clampViewport,
  getVisibleRectangle,
  type Viewport,
} from '@/lib/board/viewport';
import { groupValues } from '@/lib/collections/group-values';
import type { Contact } from '@/lib/contacts/contact-schema';
import type { Label } from '@/lib/labels/label-schema';
import type { Memo } from '@/lib/memos/memo-schema';
import type { ApplicationState } from '@/lib/state/application-state';
import type { RecordCollectionName, Records } from '@/lib/state/record-changes';
import { compareCodeUnits } from '@/lib/text/compare-code-units';

const EMPTY_LIST: readonly never[] = [];

/** Creates a selector that runs `derive` once for each version of a collection. */
function createCollectionSelector<
  Name extends RecordCollectionName,
  Result extends object,
>(
  name: Name,
  derive: (collection: Records[Name]) => Result,
): (records: Records) => Result {
  const results = new WeakMap<object, Result>();
  return (records) => {
    const result = results.get(records[name]) ?? derive(records[name]);
    results.set(records[name], result);
    return result;
  };
}

/** Sorts `memos` in place, latest first. */
function sortMemosDescending(
  memos: Memo[],
  field: 'createdAt' | 'doneAt',
): Memo[] {
  return memos
    .reverse()
    .sort((left, right) => compareCodeUnits(right[field], left[field]));
}

export const selectPinnedContacts = createCollectionSelector(
  'contacts',
  (contacts): readonly Contact[] =>
    [...contacts.values()].filter((contact) => contact.pinned),
);

export function selectPinnedCount(records: Records): number {
  return selectPinnedContacts(records).length;
}

/** A label restored by Undo can have the same `order` as another. */
export const selectSortedLabels = createCollectionSelector(
  'labels',
  (labels): readonly Label[] =>
    [...labels.values()].sort(
      (left, right) =>
        left.order - right.order ||
        compareCodeUnits(left.createdAt, right.createdAt),
    ),
);

export const selectOpenMemos = createCollectionSelector(
  'memos',
  (memos): readonly Memo[] =>
    sortMemosDescending(
      [...memos.values()].filter((memo) => !memo.done),
      'createdAt',
    ),
);

export const selectDoneMemos = createCollectionSelector(
  'memos',
  (memos): readonly Memo[] =>
    sortMemosDescending(
      [...memos.values()].filter((memo) => memo.done),
      'doneAt',
    ),
);

const selectMemosByContactId = createCollectionSelector('memos', (memos) => {
  const groups = groupValues(memos.values(), (memo) => [memo.contactId, memo]);
  groups.delete(undefined);
  for (const group of groups.values())
    group.sort((left, right) =>
      compareCodeUnits(left.createdAt, right.createdAt),
    );
  return groups;
});

const selectLabelIdsByContactId = createCollectionSelector(
  'contactLabels',
  (links) =>
    groupValues(links.values(), (link) => [link.contactId, link.labelId]),
);

const selectContactIdsByLabelId = createCollectionSelector(
  'contactLabels',
  (links) =>
    groupValues(links.values(), (link) => [link.labelId, link.contactId]),
);

/** Returns the memos linked to `contactId`, oldest first. */
export function selectContactMemos(
  records: Records,
  contactId: string,
): readonly Memo[] {
  return selectMemosByContactId(records).get(contactId) ?? EMPTY_LIST;
}

/** Returns a new array on each call, in the order of the Labels tab. */
export function selectContactLabels(
  records: Records,
  contactId: string,
): Label[] {
  const labelIds = selectLabelIdsByContactId(records).get(contactId);
  return labelIds
    ? selectSortedLabels(records).filter(({ id }) => labelIds.includes(id))
    : [];
}

export function selectLabelContactIds(
  records: Records,
  labelId: string,
): readonly string[] {
  return selectContactIdsByLabelId(records).get(labelId) ?? EMPTY_LIST;
}

export function selectLabelContactCount(
  records: Records,
  labelId: string,
): number {
  return selectLabelContactIds(records, labelId).length;
}

/** Returns the contacts that exist among `ids`, in the order of `ids`. */
export function selectContactsByIds(
  records: Records,
  ids: readonly string[],
): Contact[] {
  return ids
    .map((id) => records.contacts.get(id))
    .filter((contact) => contact !== undefined);
}

/** Reanimated's advised limit of simultaneously animated views on low-end Android. */
const MAX_ANIMATED_CARD_COUNT = 100;

/** Returns whether the Board has few enough cards to animate them and its viewport. */
export function selectIsBoardAnimated(records: Records): boolean {
  return selectPinnedCount(records) <= MAX_ANIMATED_CARD_COUNT;
}

export function selectViewport({
  settings,
  viewportSize,
}: ApplicationState): Viewport {
  return clampViewport(
    {
      scale: settings.boardScale,
      offsetX: settings.boardOffsetX,
      offsetY: settings.boardOffsetY,
    },
    viewportSize,
  );
}

export function selectIsAnyCardVisible(
  state: ApplicationState,
  cards: readonly Contact[],
): boolean {
  const visibleRectangle = getVisibleRectangle(
    selectViewport(state),
    state.viewportSize,
  );
  return cards.some((card) => isCardInRectangle(card, visibleRectangle));
}
