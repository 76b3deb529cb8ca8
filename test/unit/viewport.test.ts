import * as fc from 'fast-check';

import { CANVAS_HEIGHT, CANVAS_WIDTH, getDistance } from '@/lib/board/geometry';
import {
  centreViewport,
  clampViewport,
  convertToCanvasPoint,
  convertToScreenPoint,
  getViewportCentre,
  getVisibleRectangle,
  zoomViewport,
} from '@/lib/board/viewport';

const TOLERANCE = 1e-6;
const size = { width: 400, height: 600 };
const centredViewport = { scale: 1, offsetX: 0, offsetY: 0 };

const createNumberArbitrary = (min, max) =>
  fc.double({ min, max, noNaN: true });
const viewportArbitrary = fc.record({
  scale: createNumberArbitrary(0.5, 2),
  offsetX: fc.integer({ min: -9000, max: 9000 }),
  offsetY: fc.integer({ min: -9000, max: 9000 }),
});
const screenPointArbitrary = fc.record({
  x: fc.nat(size.width),
  y: fc.nat(size.height),
});

it('shows the middle of the canvas at offset 0', () => {
  expect(getVisibleRectangle({ ...centredViewport, scale: 2 }, size)).toEqual({
    x: 900,
    y: 1350,
    width: 200,
    height: 300,
  });
});

it.each([
  [0.1, 0.5],
  [5, 2],
])('clamps scale %d to %d', (scale, expectedScale) => {
  expect(clampViewport({ ...centredViewport, scale }, size).scale).toBe(
    expectedScale,
  );
});

it('shows nothing outside the canvas once clamped', () => {
  fc.assert(
    fc.property(viewportArbitrary, (viewport) => {
      const { x, y, width, height } = getVisibleRectangle(
        clampViewport(viewport, size),
        size,
      );

      expect(
        Math.max(-x, -y, x + width - CANVAS_WIDTH, y + height - CANVAS_HEIGHT),
      ).toBeLessThan(TOLERANCE);
    }),
  );
});

it('centres a canvas that is narrower than the screen', () => {
  const viewport = { scale: 0.5, offsetX: 300, offsetY: 0 };

  expect(clampViewport(viewport, { width: 1300, height: 900 }).offsetX).toBe(0);
});

it('converts a screen point to the canvas and back', () => {
  fc.assert(
    fc.property(viewportArbitrary, screenPointArbitrary, (viewport, point) => {
      const canvasPoint = convertToCanvasPoint(point, viewport, size);

      expect(
        getDistance(convertToScreenPoint(canvasPoint, viewport, size), point),
      ).toBeLessThan(TOLERANCE);
    }),
  );
});

it.each([
  [600, 700, { x: 600, y: 700 }],
  [0, 0, { x: 100, y: 150 }],
])('centres as near to (%i, %i) as the canvas allows', (x, y, expected) => {
  expect(getViewportCentre(centreViewport({ x, y }, 2, size))).toEqual(
    expected,
  );
});

it('keeps the canvas point under the focal point while zooming', () => {
  const viewport = { scale: 1, offsetX: 50, offsetY: -80 };
  const factorArbitrary = createNumberArbitrary(0.1, 10);
  fc.assert(
    fc.property(factorArbitrary, screenPointArbitrary, (factor, focalPoint) => {
      const zoomedViewport = zoomViewport(viewport, factor, focalPoint, size);

      expect(
        getDistance(
          convertToCanvasPoint(focalPoint, zoomedViewport, size),
          convertToCanvasPoint(focalPoint, viewport, size),
        ),
      ).toBeLessThan(TOLERANCE);
    }),
  );
});
