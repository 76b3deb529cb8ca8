import { CARD_HEIGHT, CARD_WIDTH, clampNumber } from '@/lib/board/geometry';

const MIN_COLUMN_COUNT = 2;
/** Below this scale a card's text is too small to read, so the card narrows instead. */
const MIN_CARD_SCALE = 0.75;
const MARGIN_RATIO = 0.055;

/** The horizontal distance between two cards. */
export const CARD_GAP = 18;

export interface LabelBoardLayout {
  columnCount: number;
  /** The distance from the frame to the first and to the last column. */
  margin: number;
  /** The card's size on screen, with `cardScale` applied. */
  cardWidth: number;
  cardHeight: number;
  cardScale: number;
}

export function getLabelBoardLayout(corkWidth: number): LabelBoardLayout {
  const margin = Math.round(corkWidth * MARGIN_RATIO);
  const rowWidth = corkWidth - 2 * margin + CARD_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(rowWidth / (CARD_WIDTH + CARD_GAP)),
  );
  const cardWidth = rowWidth / columnCount - CARD_GAP;
  const cardScale = clampNumber(cardWidth / CARD_WIDTH, MIN_CARD_SCALE, 1);
  return {
    columnCount,
    margin,
    cardWidth,
    cardHeight: CARD_HEIGHT * cardScale,
    cardScale,
  };
}
