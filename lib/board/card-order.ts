import {
  CARD_HEIGHT,
  getCardCentre,
  getDistance,
  type Point,
} from '@/lib/board/geometry';

/** Returns `cards` row by row, left to right. A row spans half a card's height. */
export function sortCardsInReadingOrder<Card extends Point>(
  cards: readonly Card[],
): Card[] {
  let rowY = -Infinity;
  return [...cards]
    .sort((left, right) => left.y - right.y)
    .map((card) => {
      if (card.y - rowY > CARD_HEIGHT / 2) rowY = card.y;
      return { card, rowY };
    })
    .sort((left, right) => left.rowY - right.rowY || left.card.x - right.card.x)
    .map(({ card }) => card);
}

export function findNearestCard<Card extends Point>(
  cards: readonly Card[],
  canvasPoint: Point,
): Card | undefined {
  const getCardDistance = (card: Card) =>
    getDistance(getCardCentre(card), canvasPoint);
  return cards.reduce<Card | undefined>(
    (nearest, card) =>
      nearest && getCardDistance(nearest) <= getCardDistance(card)
        ? nearest
        : card,
    undefined,
  );
}
