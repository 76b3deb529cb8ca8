import 'expo-router/testing-library';

// The router's testing library replaces Reanimated with a mock that runs no
// animation. The screen tests assert on animated styles, so restore it.
jest.dontMock('react-native-reanimated');
require('react-native-reanimated').setUpTests();
