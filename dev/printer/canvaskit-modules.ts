// Imported on the first print, so that the preview's launch does not evaluate CanvasKit.
export { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
export { default as initCanvasKit } from 'canvaskit-wasm/bin/full/canvaskit';
