import {expect, test} from 'vitest';
import {getBackdropUrl, getPosterUrl} from '../../src/posters/posterUrls.js';
import {createTitle} from '../support/factories.js';

const BASE_URL = 'https://api.example.com';
const titleWithArtwork = createTitle({posterUrl: 'https://images.example.com/poster.jpg'});

test('a title with artwork keeps its poster URL', () => {
  expect(getPosterUrl(BASE_URL, titleWithArtwork)).toBe(titleWithArtwork.posterUrl);
});

test('a title with artwork has no generated backdrop', () => {
  expect(getBackdropUrl(BASE_URL, titleWithArtwork)).toBeNull();
});

test('a generated poster URL has a version in its query string', () => {
  expect(getPosterUrl(BASE_URL, createTitle({id: 'tt1'}))).toMatch(
    /^https:\/\/api\.example\.com\/posters\/poster\/tt1\.jpg\?v=[\w-]+$/,
  );
});

test('the poster URL changes with the name', () => {
  expect(getPosterUrl(BASE_URL, createTitle({name: 'Working Title'}))).not.toBe(
    getPosterUrl(BASE_URL, createTitle({name: 'Final Title'})),
  );
});
