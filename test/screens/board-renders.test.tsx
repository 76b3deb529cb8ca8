import {
  dragCard,
  getCardScreenPoint,
  getRenderedCard,
  startTouch,
} from '@/test/support/board-driver';
import { buildPinnedContact } from '@/test/support/record-factories';
import { renderApp } from '@/test/support/render-app';

const contacts = [
  buildPinnedContact({ id: 'dana', name: 'Dana Ruiz', x: 900, y: 1400 }),
  buildPinnedContact({ id: 'ben', name: 'Ben Carter', x: 840, y: 1220 }),
  buildPinnedContact({ id: 'mei', name: 'Mei Chen', x: 980, y: 1620 }),
];

afterEach(() => jest.restoreAllMocks());

it('commits no render while a card is dragged', async () => {
  const onCommit = jest.fn();
  await renderApp({ records: { contacts }, onCommit });
  expect(onCommit).toHaveBeenCalled();
  onCommit.mockClear();

  const touch = await startTouch(getCardScreenPoint('Dana Ruiz'));
  await touch.move({ x: 9, y: 9 });
  await touch.move({ x: 36, y: 54 });

  expect(getRenderedCard('Dana Ruiz')).toMatchObject({ x: 940, y: 1460 });
  expect(onCommit).not.toHaveBeenCalled();
});

it('renders only the dropped card, once', async () => {
  // Each render of a card calls this hook.
  const useCardBadges = jest.spyOn(
    require('@/components/board/use-card-badges'),
    'useCardBadges',
  );
  await renderApp({ records: { contacts } });
  useCardBadges.mockClear();

  await dragCard('Dana Ruiz', { x: 36, y: 54 });

  expect(useCardBadges.mock.calls).toMatchObject([[{ id: 'dana' }]]);
});
