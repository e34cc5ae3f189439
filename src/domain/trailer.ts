const PLAYABLE_URL_PATTERN = /^[^?#]+\.(mp4|m4v|m3u8)([?#]|$)/i;

/** The player handles MP4 and HLS. Any other URL is a web page, which opens outside the app. */
export function isPlayableTrailerUrl(url: string): boolean {
  return PLAYABLE_URL_PATTERN.test(url);
}

/** Returns "0:48" or "12:05". */
export function formatPlaybackTime(totalSeconds: number): string {
  const wholeSeconds = Math.floor(totalSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
