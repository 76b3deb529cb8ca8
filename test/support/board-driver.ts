import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { getCardCentre, type Point } from '@/lib/board/geometry';
import { convertToScreenPoint, type Viewport } from '@/lib/board/viewport';
import { createInitialState } from '@/lib/state/application-state';
import { advanceTime } from '@/test/support/render-app';

/** Jest has no layout, so the Board keeps its initial size. */
const { viewportSize } = createInitialState(new Date());

export const ANIMATION_SETTLE_MS = 1000;

/** Matches the screen point at the centre of the viewport. */
export const VIEWPORT_CENTRE = {
  x: expect.closeTo(183),
  y: expect.closeTo(320),
};

export function queryCard(name: string) {
  return screen.queryByRole('button', { name: new RegExp(`^${name}(,|$)`) });
}

function getTransform(element) {
  return Object.assign(
    {},
    ...(getAnimatedStyle(element).transform as object[]),
  );
}

/** Returns the animated style of a card, which can differ from its stored record. */
export function getRenderedCard(name: string) {
  const card = queryCard(name)!;
  const { translateX, translateY, rotate, scale } = getTransform(card);
  const { zIndex, opacity } = getAnimatedStyle(card);
  return {
    x: translateX,
    y: translateY,
    tilt: parseFloat(rotate),
    scale,
    zIndex: Number(zIndex),
    opacity,
  };
}

export function getRenderedViewport(): Viewport {
  const { translateX, translateY, scale } = getTransform(
    screen.getByTestId('board-canvas'),
  );
  return { offsetX: translateX, offsetY: translateY, scale };
}

export function getCardScreenPoint(name: string): Point {
  return convertToScreenPoint(
    getCardCentre(getRenderedCard(name)),
    getRenderedViewport(),
    viewportSize,
  );
}

/**
 * Sends one native event to a gesture. `fireGestureHandler` always completes a gesture,
 * so it cannot show the board during a drag.
 */
async function emitGestureEvent(testId: string, event: object) {
  const { handlerTag } = getByGestureTestId(testId);
  const eventName =
    'oldState' in event
      ? 'onGestureHandlerStateChange'
      : 'onGestureHandlerEvent';
  act(
    () =>
      void DeviceEventEmitter.emit(eventName, {
        handlerTag,
        numberOfPointers: 1,
        ...event,
      }),
  );
  await advanceTime(32);
}

/** Starts a single touch at `start`, relative to the viewport. */
export async function startTouch(start: Point, testId = 'board-pan') {
  const stationaryPointer = {
    ...start,
    translationX: 0,
    translationY: 0,
    velocityX: 0,
    velocityY: 0,
  };
  let state: State = State.BEGAN;
  const changeState = async (nextState: State) => {
    await emitGestureEvent(testId, {
      ...stationaryPointer,
      oldState: state,
      state: nextState,
    });
    state = nextState;
  };
  await emitGestureEvent(testId, {
    ...stationaryPointer,
    oldState: State.UNDETERMINED,
    state,
  });

  return {
    /** Moves to `change` from `start`. */
    async move(change: Point) {
      if (state === State.BEGAN) await changeState(State.ACTIVE);
      await emitGestureEvent(testId, {
        state,
        x: start.x + change.x,
        y: start.y + change.y,
        translationX: change.x,
        translationY: change.y,
      });
    },
    end: () => changeState(state === State.ACTIVE ? State.END : State.FAILED),
    cancel: () => changeState(State.CANCELLED),
  };
}

export async function dragFrom(start: Point, change: Point) {
  const touch = await startTouch(start);
  await touch.move(change);
  await touch.end();
  await advanceTime(ANIMATION_SETTLE_MS);
}

export function dragCard(name: string, change: Point) {
  return dragFrom(getCardScreenPoint(name), change);
}

async function activateOnCard(name: string, testId: string) {
  const touch = await startTouch(getCardScreenPoint(name));
  await emitGestureEvent(testId, {
    oldState: State.BEGAN,
    state: State.ACTIVE,
  });
  await touch.end();
}

export function tapCard(name: string) {
  return activateOnCard(name, 'board-tap');
}

export function longPressCard(name: string) {
  return activateOnCard(name, 'board-long-press');
}

/** Pinches by `scale` about `focalPoint`. */
export async function pinchBoard(focalPoint: Point, scale: number) {
  const TOUCHES_MOVE_EVENT_TYPE = 2;
  const allTouches = [-20, 20].map((offset, id) => ({
    id,
    x: focalPoint.x + offset,
    y: focalPoint.y,
  }));
  await emitGestureEvent('board-pinch', {
    oldState: State.BEGAN,
    state: State.ACTIVE,
    scale: 1,
  });
  await emitGestureEvent('board-pinch', {
    state: State.ACTIVE,
    eventType: TOUCHES_MOVE_EVENT_TYPE,
    allTouches,
  });
  await emitGestureEvent('board-pinch', { state: State.ACTIVE, scale });
  await emitGestureEvent('board-pinch', {
    oldState: State.ACTIVE,
    state: State.END,
    scale,
  });
}
