import { fitImageSize } from '@/core/platform/fit-image-size';

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 400, height: 300 },
  ],
  [
    { width: 100, height: 50 },
    { width: 100, height: 50 },
  ],
  [
    { width: 1, height: 4000 },
    { width: 1, height: 400 },
  ],
])('fits %j into 400 pixels as %j', (size, expectedSize) => {
  expect(fitImageSize(size, 400)).toEqual(expectedSize);
});
