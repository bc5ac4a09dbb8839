export const SCREEN_SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1280, height: 800 },
};

export type ScreenSizeName = keyof typeof SCREEN_SIZES;
