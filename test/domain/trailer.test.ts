import {formatPlaybackTime, isPlayableTrailerUrl} from '../../src/domain/trailer';

test.each([
  ['https://cdn.test/clip.mp4', true],
  ['https://cdn.test/CLIP.MP4?token=1', true],
  ['https://cdn.test/master.m3u8#t=0', true],
  ['https://video.test/watch?v=abc', false],
  ['https://video.test/watch?file=clip.mp4', false],
  ['https://video.test/clip.mp4.html', false],
])('isPlayableTrailerUrl(%s) is %s', (url, expected) => {
  expect(isPlayableTrailerUrl(url)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [725, '12:05'],
])('formatPlaybackTime(%d) is %s', (seconds, expected) => {
  expect(formatPlaybackTime(seconds)).toBe(expected);
});
