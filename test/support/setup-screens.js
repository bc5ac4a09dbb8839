// Expo's TextDecoder supports only UTF-8, and CanvasKit also decodes UTF-16.
global.TextDecoder = require('node:util').TextDecoder;

// Babel inlines this variable, but jest.config.js leaves expo-router untransformed.
Object.assign(process.env, { EXPO_OS: 'android' });

require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@expo/ui/community/bottom-sheet', () => require('./mock-bottom-sheet'));
// Only expo-router's toolbar, which the app does not use, imports this. It is slow to load in Jest.
jest.mock('@expo/ui/jetpack-compose', () => ({}));
// expo-router's testing library swaps in this mock, which lacks hooks such as useReducedMotion.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// FlashList renders no rows until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 60 }),
}));
