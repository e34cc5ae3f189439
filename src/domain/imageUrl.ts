const GENERATED_IMAGE_PATTERN = /\/posters\/[^?]+\?/;

/** Requests generated artwork at `pixelWidth`. An operator's own artwork has one size only. */
export function getSizedImageUrl(url: string, pixelWidth: number): string {
  return GENERATED_IMAGE_PATTERN.test(url) ? `${url}&width=${pixelWidth}` : url;
}
