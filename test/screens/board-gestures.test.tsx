import { screen } from '@testing-library/react-native';

import {
  DEFAULT_SETTINGS,
  type Settings,
} from '@/lib/settings/settings-schema';
import {
  ANIMATION_SETTLE_MS,
  dragCard,
  dragFrom,
  getCardScreenPoint,
  getRenderedCard,
  getRenderedViewport,
  pinchBoard,
  queryCard,
  startTouch,
  tapCard,
} from '@/test/support/board-driver';
import { buildPinnedContact } from '@/test/support/record-factories';
import {
  advanceTime,
  performAccessibilityAction,
  renderApp,
} from '@/test/support/render-app';

const DANA = buildPinnedContact({ id: 'dana', x: 900, y: 1400 });
const BACKGROUND_POINT = { x: 60, y: 60 };

function renderBoard(settings: Partial<Settings> = {}, contacts = [DANA]) {
  return renderApp({
    records: {
      contacts,
      settings: [{ ...DEFAULT_SETTINGS, boardScale: 1, ...settings }],
    },
  });
}

async function startDrag() {
  const touch = await startTouch(getCardScreenPoint('Dana Ruiz'));
  await touch.move({ x: 40, y: 60 });
  return touch;
}

describe('dragging a card', () => {
  it.each([0.5, 2])(
    'divides the movement by the scale %s',
    async (boardScale) => {
      const { store } = await renderBoard({ boardScale });
      await dragCard('Dana Ruiz', { x: 40, y: 60 });
      expect(store.getRecords('contacts')).toMatchObject([
        { x: 900 + 40 / boardScale, y: 1400 + 60 / boardScale },
      ]);
    },
  );

  it('scales the card up during the drag', async () => {
    await renderBoard();
    await startDrag();
    await advanceTime(200);
    expect(getRenderedCard('Dana Ruiz').scale).toBeCloseTo(1.07);
  });

  it('writes the card once, on drop', async () => {
    const { store } = await renderBoard();
    const touch = await startDrag();
    expect(store.writeLog).toEqual([]);
    await touch.end();
    expect(
      store.writeLog.filter(({ collection }) => collection === 'contacts'),
    ).toHaveLength(1);
  });

  it('saves a drag that the system cancels', async () => {
    const { store } = await renderBoard();
    await (await startDrag()).cancel();
    expect(store.getRecords('contacts')).toMatchObject([{ x: 940, y: 1460 }]);
  });

  it('plays a light haptic at the start and a medium one on drop', async () => {
    const { services } = await renderBoard();
    await (await startDrag()).end();
    expect(jest.mocked(services.playHaptic).mock.calls).toEqual([
      ['light'],
      ['medium'],
    ]);
  });

  it('clamps a drop at (-300, -80) to (0, 0)', async () => {
    const { store } = await renderBoard(
      { boardScale: 0.5, boardOffsetX: 9000, boardOffsetY: 9000 },
      [{ ...DANA, x: 100, y: 120 }],
    );
    await dragCard('Dana Ruiz', { x: -200, y: -100 });
    expect(store.getRecords('contacts')).toMatchObject([{ x: 0, y: 0 }]);
  });

  it('keeps the new position when the write fails', async () => {
    const { store } = await renderBoard();
    store.failNextWrite();
    await (await startDrag()).end();
    expect(getRenderedCard('Dana Ruiz')).toMatchObject({ x: 940, y: 1460 });
  });

  it('shows the toast when the write fails', async () => {
    const { store } = await renderBoard();
    store.failNextWrite();
    await (await startDrag()).end();
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });
});

describe('the viewport', () => {
  it('follows a pan that starts on the background', async () => {
    await renderBoard();
    await dragFrom(BACKGROUND_POINT, { x: 120, y: 250 });
    expect(getRenderedViewport()).toEqual({
      scale: 1,
      offsetX: 120,
      offsetY: 250,
    });
  });

  it('is restored after a restart', async () => {
    const { restart } = await renderBoard();
    await dragFrom(BACKGROUND_POINT, { x: 120, y: 250 });
    await restart();
    expect(getRenderedViewport()).toEqual({
      scale: 1,
      offsetX: 120,
      offsetY: 250,
    });
  });

  it('zooms about the focal point', async () => {
    await renderBoard();
    const focalPoint = getCardScreenPoint('Dana Ruiz');
    await pinchBoard(focalPoint, 1.5);
    expect(getRenderedViewport().scale).toBe(1.5);
    expect(getCardScreenPoint('Dana Ruiz')).toEqual({
      x: expect.closeTo(focalPoint.x),
      y: expect.closeTo(focalPoint.y),
    });
  });

  it('is clamped when the stored one is out of range', async () => {
    await renderBoard({
      boardScale: 2,
      boardOffsetX: -9000,
      boardOffsetY: 7000,
    });
    expect(getRenderedViewport()).toEqual({
      scale: 2,
      offsetX: -1817,
      offsetY: 2680,
    });
  });

  it('mounts no card that is far outside it', async () => {
    await renderBoard({}, [
      DANA,
      buildPinnedContact({ name: 'Omar Pell', x: 0, y: 0 }),
    ]);
    expect(queryCard('Omar Pell')).toBeNull();
  });
});

describe('a locked board', () => {
  it('pans from a card without moving the card', async () => {
    const { store } = await renderBoard({ isBoardLocked: true });
    await dragCard('Dana Ruiz', { x: 40, y: 60 });
    expect(getRenderedViewport()).toMatchObject({ offsetX: 40, offsetY: 60 });
    expect(store.getRecords('contacts')).toEqual([DANA]);
  });

  it('opens a card that is tapped', async () => {
    const { getPathname } = await renderBoard({ isBoardLocked: true });
    await tapCard('Dana Ruiz');
    expect(getPathname()).toBe('/contact/dana');
  });
});

describe('with a screen reader', () => {
  it('lists the cards in row order', async () => {
    await renderBoard({}, [
      buildPinnedContact({ name: 'Card 3', x: 850, y: 1500 }),
      buildPinnedContact({ name: 'Card 2', x: 1030, y: 1290 }),
      buildPinnedContact({ name: 'Card 1', x: 850, y: 1310 }),
    ]);
    const names = screen
      .getAllByRole('button', { name: /^Card/ })
      .map((card) => card.props['aria-label']);
    expect(names).toEqual(['Card 1', 'Card 2', 'Card 3']);
  });

  it('opens a card by its default action', async () => {
    const { getPathname } = await renderBoard();
    await performAccessibilityAction(queryCard('Dana Ruiz'), 'activate');
    expect(getPathname()).toBe('/contact/dana');
  });

  it('opens the menu by an action', async () => {
    await renderBoard();
    await performAccessibilityAction(queryCard('Dana Ruiz'), 'longpress');
    expect(
      screen.getByRole('button', { name: 'Straighten' }),
    ).toBeOnTheScreen();
  });

  it('moves a card by an action', async () => {
    const { store } = await renderBoard();
    await performAccessibilityAction(queryCard('Dana Ruiz'), 'moveRight');
    expect(store.getRecords('contacts')).toMatchObject([{ x: 950, y: 1400 }]);
  });

  it('reaches a card outside the viewport through Board position', async () => {
    await renderBoard({}, [
      DANA,
      buildPinnedContact({ name: 'Omar Pell', x: 0, y: 0 }),
    ]);
    await performAccessibilityAction(
      screen.getByRole('adjustable', { name: 'Board position' }),
      'increment',
    );
    await advanceTime(ANIMATION_SETTLE_MS);
    expect(queryCard('Omar Pell')).toBeOnTheScreen();
  });
});
