import { screen } from '@testing-library/react-native';

import {
  ANIMATION_SETTLE_MS,
  getCardScreenPoint,
  getRenderedCard,
  VIEWPORT_CENTRE,
} from '@/test/support/board-driver';
import { buildPinnedContact } from '@/test/support/record-factories';
import {
  advanceTime,
  press,
  renderApp,
  typeText,
} from '@/test/support/render-app';
import { renderBoard } from '@/test/support/render-board';

describe('Find on board', () => {
  async function findOnBoard(query: string) {
    await renderBoard();
    await press('button', 'Find on board');
    await typeText('Find on board', query);
    await advanceTime(150);
    await advanceTime(ANIMATION_SETTLE_MS);
  }

  it('reduces the opacity of only the cards that do not match', async () => {
    await findOnBoard('archit');
    expect([
      getRenderedCard('Dana Ruiz').opacity,
      getRenderedCard('Kenji Mori').opacity,
    ]).toEqual([1, 0.3]);
  });

  it('centres the next match', async () => {
    await findOnBoard('dan');
    await press('button', 'Next match');
    await advanceTime(ANIMATION_SETTLE_MS);
    expect(getCardScreenPoint('Daniel Okoro')).toEqual(VIEWPORT_CENTRE);
  });

  it('steps back from the first match to the last', async () => {
    await findOnBoard('dan');
    await press('button', 'Previous match');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('shows a message when no card matches', async () => {
    await findOnBoard('zzz');
    expect(screen.getByText('No pinned card matches')).toBeOnTheScreen();
  });

  it('restores the opacity of the cards when it closes', async () => {
    await findOnBoard('archit');
    await press('button', 'Close search');
    await advanceTime(ANIMATION_SETTLE_MS);
    expect(getRenderedCard('Kenji Mori').opacity).toBe(1);
  });

  it('closes the Board search when a card is added', async () => {
    await renderApp({ records: { contacts: [buildPinnedContact()] } });
    await press('button', 'Find on board');
    await typeText('Find on board', 'dana');
    await press('button', 'Add');
    await typeText('Name', 'Omar Pell');
    await press('button', 'Close');
    expect(screen.queryByRole('button', { name: 'Close search' })).toBeNull();
  });
});
