import {crc32} from 'node:zlib';
import type {CatalogTitle} from '../catalog/catalogTitle.js';
import type {ArtworkFormat} from './artworkFormats.js';

/** Increment when a scene, palette or typeface changes: clients cache each URL for a year. */
const ARTWORK_REVISION = 1;

export function getArtworkVersion(title: CatalogTitle): string {
  return `${ARTWORK_REVISION}-${crc32(title.name).toString(36)}`;
}

function getArtworkUrl(publicBaseUrl: string, title: CatalogTitle, format: ArtworkFormat): string {
  const fileName = `${encodeURIComponent(title.id)}.jpg`;
  return `${publicBaseUrl}/posters/${format}/${fileName}?v=${getArtworkVersion(title)}`;
}

export function getPosterUrl(publicBaseUrl: string, title: CatalogTitle): string {
  return title.posterUrl ?? getArtworkUrl(publicBaseUrl, title, 'poster');
}

export function getBackdropUrl(publicBaseUrl: string, title: CatalogTitle): string | null {
  return title.posterUrl === null ? getArtworkUrl(publicBaseUrl, title, 'backdrop') : null;
}
