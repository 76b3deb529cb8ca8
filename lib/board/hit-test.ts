import { CARD_HEIGHT, CARD_WIDTH, type Point } from '@/lib/board/geometry';

export interface CardGeometry extends Point {
  id: string;
  z: number;
  tilt: number;
}

function isPointOnCard(point: Point, card: CardGeometry): boolean {
  'worklet';
  const radians = (card.tilt * Math.PI) / 180;
  const deltaX = point.x - card.x - CARD_WIDTH / 2;
  const deltaY = point.y - card.y - CARD_HEIGHT / 2;
  const unrotatedX = deltaX * Math.cos(radians) + deltaY * Math.sin(radians);
  const unrotatedY = deltaY * Math.cos(radians) - deltaX * Math.sin(radians);
  return (
    Math.abs(unrotatedX) <= CARD_WIDTH / 2 &&
    Math.abs(unrotatedY) <= CARD_HEIGHT / 2
  );
}

/** Returns the card that is drawn at `canvasPoint`. Of equal `z`, the later card is on top. */
export function findTopCardAt(
  canvasPoint: Point,
  cards: readonly CardGeometry[],
): CardGeometry | undefined {
  'worklet';
  let topCard: CardGeometry | undefined;
  for (const card of cards) {
    if ((!topCard || card.z >= topCard.z) && isPointOnCard(canvasPoint, card))
      topCard = card;
  }
  return topCard;
}
