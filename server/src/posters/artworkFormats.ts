export type ArtworkFormat = 'poster' | 'backdrop';

interface FormatGeometry {
  /** The visible part of a scene, in scene units, centred on x = 0 and starting at y = 0. */
  viewWidth: number;
  viewHeight: number;
  /** Output widths in pixels, ascending. A short list keeps the cache hit rate high. */
  pixelWidths: readonly number[];
  defaultPixelWidth: number;
}

export const ARTWORK_FORMATS: Record<ArtworkFormat, FormatGeometry> = {
  poster: {
    viewWidth: 400,
    viewHeight: 600,
    pixelWidths: [192, 384, 600, 900],
    defaultPixelWidth: 600,
  },
  backdrop: {
    viewWidth: 800,
    viewHeight: 450,
    pixelWidths: [480, 800, 1200],
    defaultPixelWidth: 1200,
  },
};

/** Rounds `requestedWidth` up to an output width of `format`, or down to the largest one. */
export function selectPixelWidth(format: ArtworkFormat, requestedWidth?: number): number {
  const {pixelWidths, defaultPixelWidth} = ARTWORK_FORMATS[format];
  const minimumWidth = requestedWidth ?? defaultPixelWidth;
  return pixelWidths.find(width => width >= minimumWidth) ?? Math.max(...pixelWidths);
}
