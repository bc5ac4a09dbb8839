interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down, never up, so that neither side exceeds `maxSidePixels`. */
export function fitImageSize({ width, height }: ImageSize, maxSidePixels: number): ImageSize {
  const scale = Math.min(1, maxSidePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
