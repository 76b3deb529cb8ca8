import type { Point, Size } from '@/lib/board/geometry';

export const MEMO_COLUMN_COUNT = 2;
export const MEMO_GRID_PADDING = 10;
/** The space around each square, which holds its tape, tilt and shadow. */
export const MEMO_MARGIN = { top: 16, horizontal: 9, bottom: 8 };
/** The space above the text, which the tape overlaps. */
export const MEMO_TEXT_TOP = 22;
/** The row of the check box and the person's name. */
export const MEMO_FOOTER_HEIGHT = 46;

const MIN_LINE_COUNT = 3;
const TILTS = [-1.6, 1.1, -0.8, 1.7, -1.2, 0.7, 1.4];

export interface MemoLayout extends Size {
  /** The number of whole lines of text that fit above the footer. */
  lineCount: number;
}

/** Returns the layout of one memo. It is taller than wide only if its text needs that. */
export function getMemoLayout(
  gridWidth: number,
  lineHeight: number,
): MemoLayout {
  const cellWidth = (gridWidth - 2 * MEMO_GRID_PADDING) / MEMO_COLUMN_COUNT;
  const width = cellWidth - 2 * MEMO_MARGIN.horizontal;
  const reservedHeight = MEMO_TEXT_TOP + MEMO_FOOTER_HEIGHT;
  const lineCount = Math.max(
    MIN_LINE_COUNT,
    Math.floor((width - reservedHeight) / lineHeight),
  );
  const height = Math.ceil(
    Math.max(width, reservedHeight + lineCount * lineHeight),
  );
  return { width, height, lineCount };
}

/** Returns the top-left corner of the memo at `index`, in the grid's content. */
export function getMemoPosition(index: number, { width, height }: Size): Point {
  const column = index % MEMO_COLUMN_COUNT;
  const row = Math.floor(index / MEMO_COLUMN_COUNT);
  const { top, horizontal, bottom } = MEMO_MARGIN;
  return {
    x: MEMO_GRID_PADDING + column * (width + 2 * horizontal) + horizontal,
    y: row * (top + height + bottom) + top,
  };
}

/** Returns a tilt in degrees that depends only on `memoId`. */
export function getMemoTilt(memoId: string): number {
  let checksum = 0;
  for (const character of memoId) checksum += character.charCodeAt(0);
  return TILTS[checksum % TILTS.length] ?? 0;
}
