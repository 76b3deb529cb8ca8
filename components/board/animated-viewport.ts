import { useEffect, useRef } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import type { Size } from '@/lib/board/geometry';
import type { Viewport } from '@/lib/board/viewport';
import { setViewport } from '@/lib/state/actions/viewport-actions';
import { useApplication } from '@/lib/state/application-context';
import { selectIsBoardAnimated, selectViewport } from '@/lib/state/selectors';

const MOVE_TIMING = { duration: 380 };

/** The viewport as the UI thread sees it. It runs ahead of the stored one during a gesture. */
export interface AnimatedViewport {
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
  size: SharedValue<Size>;
}

export function readViewport({
  scale,
  offsetX,
  offsetY,
}: AnimatedViewport): Viewport {
  'worklet';
  return { scale: scale.get(), offsetX: offsetX.get(), offsetY: offsetY.get() };
}

/** Also cancels any running animation of the viewport. */
export function writeViewport(
  animatedViewport: AnimatedViewport,
  viewport: Viewport,
): void {
  'worklet';
  animatedViewport.scale.set(viewport.scale);
  animatedViewport.offsetX.set(viewport.offsetX);
  animatedViewport.offsetY.set(viewport.offsetY);
}

/**
 * Returns shared values that follow the stored viewport, and `saveViewport`, which a
 * gesture calls once the board is at rest.
 */
export function useAnimatedViewport() {
  const app = useApplication();
  const initialViewport = selectViewport(app.state.getState());
  const scale = useSharedValue(initialViewport.scale);
  const offsetX = useSharedValue(initialViewport.offsetX);
  const offsetY = useSharedValue(initialViewport.offsetY);
  const size = useSharedValue(app.state.getState().viewportSize);
  // The next gesture may already have begun, so the board must not follow its own save.
  const isSaving = useRef(false);

  useEffect(
    () =>
      app.state.subscribe((state, previousState) => {
        const isResized = !shallow(
          state.viewportSize,
          previousState.viewportSize,
        );
        if (isResized) size.set(state.viewportSize);
        const viewport = selectViewport(state);
        if (
          isSaving.current ||
          shallow(viewport, selectViewport(previousState))
        )
          return;
        // The first layout's clamp must not show as a move, and a move across a crowded
        // board would mount every card on the way.
        const isAnimated = !isResized && selectIsBoardAnimated(state);
        const moveTo = (value: number) =>
          isAnimated ? withTiming(value, MOVE_TIMING) : value;
        scale.set(moveTo(viewport.scale));
        offsetX.set(moveTo(viewport.offsetX));
        offsetY.set(moveTo(viewport.offsetY));
      }),
    [app, scale, offsetX, offsetY, size],
  );

  function saveViewport(viewport: Viewport) {
    isSaving.current = true;
    setViewport(app, viewport);
    isSaving.current = false;
  }

  const animatedViewport: AnimatedViewport = { scale, offsetX, offsetY, size };
  return { animatedViewport, saveViewport };
}

export type ViewportControl = ReturnType<typeof useAnimatedViewport>;
