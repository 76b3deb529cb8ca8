import 'expo-router/testing-library';

// The router's testing library replaces Reanimated with a mock that runs no
// animation. The screen tests assert on animated styles, so restore it.
jest.dontMock('react-native-reanimated');
require('react-native-reanimated').setUpTests();

// Jest has no layout engine. The list is 390 × 700 points and each row is 64 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 700 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 64 }),
  };
});

// The preset's View never calls back from measure, so no menu would open.
require('react-native').View.prototype.measure = (callback) =>
  callback(0, 0, 44, 44, 16, 120);

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    throw new Error(`console.error: ${require('node:util').format(...values)}`);
  });
});
