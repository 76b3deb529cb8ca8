import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/lib/settings/settings-schema';
import {
  ANIMATION_SETTLE_MS,
  dragCard,
  dragFrom,
  getCardScreenPoint,
  getRenderedCard,
  getRenderedViewport,
  longPressCard,
  queryCard,
  startTouch,
  VIEWPORT_CENTRE,
} from '@/test/support/board-driver';
import {
  buildLabel,
  buildMemo,
  buildPinnedContact,
} from '@/test/support/record-factories';
import { advanceTime, press, renderApp } from '@/test/support/render-app';
import {
  DANA,
  DISTANT_DANIEL,
  KENJI,
  renderBoard,
} from '@/test/support/render-board';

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

  it('shows the birthday badge from midnight while the app stays open', async () => {
    let currentDate = new Date(2027, 0, 11, 23, 59, 50);
    await renderApp({
      records: {
        contacts: [buildPinnedContact({ birthdayMonth: 1, birthdayDay: 19 })],
      },
      services: { getCurrentDate: () => currentDate },
    });
    currentDate = new Date(2027, 0, 12, 0, 0, 10);
    await advanceTime(20_000);
    expect(queryCard('Dana Ruiz')).toHaveAccessibleName(
      'Dana Ruiz, birthday soon',
    );
  });
});

describe('the card menu', () => {
  it('sets the tilt to 0 on Straighten', async () => {
    await renderBoard();
    await longPressCard('Dana Ruiz');
    await press('button', 'Straighten');
    await advanceTime(ANIMATION_SETTLE_MS);
    expect(getRenderedCard('Dana Ruiz').tilt).toBe(0);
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
    expect(getRenderedCard('Dana Ruiz')).toMatchObject({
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

describe('the minimap', () => {
  const getMinimap = () =>
    screen.getByTestId('minimap', { includeHiddenElements: true });

  it('is visible after a pan', async () => {
    await renderBoard();
    await dragFrom({ x: 20, y: 20 }, { x: 30, y: 0 });
    expect(getMinimap()).toHaveAnimatedStyle({
      opacity: 1,
      transform: [{ translateX: 0 }],
    });
  });

  it('is hidden 3 seconds after a pan', async () => {
    await renderBoard();
    await dragFrom({ x: 20, y: 20 }, { x: 30, y: 0 });
    await advanceTime(3000);
    expect(getMinimap()).toHaveAnimatedStyle({
      opacity: 0,
      transform: [{ translateX: 200 }],
    });
  });

  it('moves the viewport to the point that is touched', async () => {
    await renderBoard();
    await (await startTouch({ x: 16, y: 16 }, 'minimap-pan')).end();
    expect(getRenderedViewport()).toEqual({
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

it('persists the lock across a restart', async () => {
  const { restart } = await renderBoard();
  await press('switch', 'Lock board');
  await restart();
  expect(screen.getByRole('switch', { name: 'Lock board' })).toBeChecked();
});
