import * as fc from 'fast-check';

import {
  getGridMemos,
  releaseGridCell,
  type MemoFold,
} from '@/lib/memos/memo-folds';
import { buildMemos } from '@/test/support/record-factories';

const MEMOS = buildMemos(6);
const completionOrderArbitrary = fc.shuffledSubarray(MEMOS, { minLength: 1 });

function completeMemos(completedMemos: typeof MEMOS) {
  const folds: MemoFold[] = completedMemos.map((memo) => ({
    memo,
    origin: { x: 0, y: 0 },
    gridIndex: MEMOS.indexOf(memo),
  }));
  return {
    folds,
    openMemos: MEMOS.filter((memo) => !completedMemos.includes(memo)),
  };
}

it('keeps every memo in its cell during the fold animations', () => {
  fc.assert(
    fc.property(completionOrderArbitrary, (completedMemos) => {
      const { folds, openMemos } = completeMemos(completedMemos);
      expect(getGridMemos(openMemos, folds)).toEqual(MEMOS);
    }),
  );
});

it('keeps the order of the other memos when one cell is released', () => {
  fc.assert(
    fc.property(completionOrderArbitrary, (completedMemos) => {
      const { folds, openMemos } = completeMemos(completedMemos);
      const releasedId = completedMemos[0]!.id;
      expect(
        getGridMemos(openMemos, releaseGridCell(folds, releasedId)),
      ).toEqual(MEMOS.filter(({ id }) => id !== releasedId));
    }),
  );
});

it('ignores the release of a memo that has no fold', () => {
  const { folds } = completeMemos([MEMOS[2]!]);
  expect(releaseGridCell(folds, MEMOS[0]!.id)).toBe(folds);
});
