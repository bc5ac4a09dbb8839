// Expo's TextDecoder supports only UTF-8, and CanvasKit also decodes UTF-16.
global.TextDecoder = require('node:util').TextDecoder;

require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
