import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/lib/settings/settings-schema';
import {
  ANIMATION_SETTLE_MS,
  dragCard,
  dragFrom,
  getCardScreenPoint,
  getDrawnCard,
  getDrawnViewport,
  longPressCard,
  queryCard,
  startTouch,
} from '@/test/support/board-driver';
import {
  buildLabel,
  buildMemo,
  buildPinnedContact,
} from '@/test/support/record-factories';
import {
  advanceTime,
  press,
  renderApp,
  typeText,
} from '@/test/support/render-app';

const DANA = buildPinnedContact({ id: 'dana', role: 'Architect', tilt: 4 });
const KENJI = buildPinnedContact({ name: 'Kenji Mori', y: 1600, z: 2 });
const DISTANT_DANIEL = buildPinnedContact({
  name: 'Daniel Okoro',
  x: 300,
  y: 500,
  z: 3,
});
const VIEWPORT_CENTRE = { x: expect.closeTo(183), y: expect.closeTo(320) };

function renderBoard(contacts = [DANA, KENJI, DISTANT_DANIEL]) {
  return renderApp({ records: { contacts } });
}

describe('a card', () => {
  it('names its labels and counts its open memos', async () => {
    const label = buildLabel();
    await renderApp({
      records: {
        contacts: [DANA],
        labels: [label],
        contactLabels: [{ contactId: 'dana', labelId: label.id }],
        memos: [
          buildMemo({ contactId: 'dana' }),
          buildMemo({ contactId: 'dana', done: true }),
        ],
      },
    });
    expect(queryCard('Dana Ruiz')).toHaveAccessibleName(
      'Dana Ruiz, Architect, Work, 1 open memo',
    );
  });

  it.each([
    { birthdayDay: 18, expectedName: 'Dana Ruiz, Architect, birthday soon' },
    { birthdayDay: 19, expectedName: 'Dana Ruiz, Architect' },
  ])(
    'is "$expectedName" on 11 January for a birthday on $birthdayDay January',
    async ({ birthdayDay, expectedName }) => {
      await renderBoard([{ ...DANA, birthdayMonth: 1, birthdayDay }]);
      expect(queryCard('Dana Ruiz')).toHaveAccessibleName(expectedName);
    },
  );
});

describe('the card menu', () => {
  it('straightens the card', async () => {
    await renderBoard();
    await longPressCard('Dana Ruiz');
    await press('button', 'Straighten');
    await advanceTime(ANIMATION_SETTLE_MS);
    expect(getDrawnCard('Dana Ruiz').tilt).toBe(0);
  });

  it('hides the board from screen readers while it is open', async () => {
    await renderBoard();
    await longPressCard('Dana Ruiz');
    expect(queryCard('Kenji Mori')).toBeNull();
  });
});

it('changes the tilt and keeps the position on Shuffle', async () => {
  const { store } = await renderBoard([DANA]);
  await press('button', 'Shuffle');
  const [contact] = store.getRecords('contacts');
  expect(contact).toMatchObject({ x: DANA.x, y: DANA.y });
  expect(contact!.tilt).not.toBe(DANA.tilt);
});

describe('Undo', () => {
  it('is disabled until a board action has run', async () => {
    await renderBoard();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('returns a dragged card to its position', async () => {
    await renderBoard();
    await dragCard('Dana Ruiz', { x: 50, y: -90 });
    await press('button', 'Undo');
    await advanceTime(ANIMATION_SETTLE_MS);
    expect(getDrawnCard('Dana Ruiz')).toMatchObject({
      x: DANA.x,
      y: DANA.y,
      zIndex: DANA.z,
    });
  });

  it('restores the layout from the toast after Tidy', async () => {
    const { store } = await renderBoard();
    await press('button', 'Tidy');
    fireEvent.press(screen.getByText('Undo'));
    await advanceTime();
    expect(store.getRecords('contacts')).toEqual([DANA, KENJI, DISTANT_DANIEL]);
  });

  it('stays available after the last card is removed', async () => {
    await renderBoard([DANA]);
    await longPressCard('Dana Ruiz');
    await press('button', 'Remove from board');
    await advanceTime(10_000);
    await press('button', 'Undo');
    expect(queryCard('Dana Ruiz')).toBeOnTheScreen();
  });
});

describe('Find on board', () => {
  async function findOnBoard(query: string) {
    await renderBoard();
    await press('button', 'Find on board');
    await typeText('Find on board', query);
    await advanceTime(150);
    await advanceTime(ANIMATION_SETTLE_MS);
  }

  it('dims only the cards that do not match', async () => {
    await findOnBoard('archit');
    expect([
      getDrawnCard('Dana Ruiz').opacity,
      getDrawnCard('Kenji Mori').opacity,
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

  it('says when no card matches', async () => {
    await findOnBoard('zzz');
    expect(screen.getByText('No pinned card matches')).toBeOnTheScreen();
  });

  it('undims the cards when it closes', async () => {
    await findOnBoard('archit');
    await press('button', 'Close search');
    await advanceTime(ANIMATION_SETTLE_MS);
    expect(getDrawnCard('Kenji Mori').opacity).toBe(1);
  });
});

describe('the minimap', () => {
  const getMinimap = () =>
    screen.getByTestId('minimap', { includeHiddenElements: true });

  it('shows while the board moves and hides afterwards', async () => {
    await renderBoard();
    await dragFrom({ x: 20, y: 20 }, { x: 30, y: 0 });
    expect(getMinimap()).toHaveAnimatedStyle({
      opacity: 1,
      transform: [{ translateX: 0 }],
    });
    await advanceTime(3000);
    expect(getMinimap()).toHaveAnimatedStyle({
      opacity: 0,
      transform: [{ translateX: 200 }],
    });
  });

  it('moves the viewport to the point that is touched', async () => {
    await renderBoard();
    await (await startTouch({ x: 16, y: 16 }, 'minimap-pan')).end();
    expect(getDrawnViewport()).toEqual({
      scale: 0.9,
      offsetX: 450,
      offsetY: 900,
    });
  });
});

describe('Back to cards', () => {
  it('is absent while a card is in view', async () => {
    await renderBoard();
    expect(screen.queryByRole('button', { name: 'Back to cards' })).toBeNull();
  });

  it('centres the nearest card', async () => {
    const settings = [{ ...DEFAULT_SETTINGS, boardOffsetX: -9000 }];
    await renderApp({
      records: { contacts: [DANA, DISTANT_DANIEL], settings },
    });
    await press('button', 'Back to cards');
    await advanceTime(ANIMATION_SETTLE_MS);
    expect(getCardScreenPoint('Dana Ruiz')).toEqual(VIEWPORT_CENTRE);
  });
});

it('remembers the lock across a restart', async () => {
  const { restart } = await renderBoard();
  await press('switch', 'Lock board');
  await restart();
  expect(screen.getByRole('switch', { name: 'Lock board' })).toBeChecked();
});
