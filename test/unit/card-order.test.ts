import {
  findNearestCard,
  sortCardsInReadingOrder,
} from '@/lib/board/card-order';

const CARD = { id: 'near', x: 100, y: 100, z: 1, tilt: 0 };

it('sorts cards whose y differs by 20 points as one row', () => {
  const cards = [
    { x: 0, y: 140 },
    { x: 200, y: 120 },
    { x: 0, y: 300 },
  ];
  expect(sortCardsInReadingOrder([...cards].reverse())).toEqual(cards);
});

it('finds the card whose centre is nearest', () => {
  const distantCard = { ...CARD, x: 900 };
  expect(findNearestCard([CARD, distantCard], { x: 700, y: 0 })).toBe(
    distantCard,
  );
});
