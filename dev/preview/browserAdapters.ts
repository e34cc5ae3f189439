import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {toPng} from 'html-to-image';

import type {DeviceAdapters, PickedFile, ShareSheet} from '../../src/adapters/deviceAdapters';
import {RecordingNotifier} from '../../test/support/recordingNotifier';
import {Blur, CachedImage, Gradient} from './browserComponents';

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), {href: url, download: fileName}).click();
}

/** A link goes to the clipboard, and a file is downloaded. */
const shareSheet: ShareSheet = {
  shareLink: (message, url) => navigator.clipboard.writeText(`${message} ${url}`),
  shareImage: async pngDataUri => downloadFile(pngDataUri, 'duskreel-taste.png'),
  shareJsonFile: async (baseName, json) =>
    downloadFile(
      URL.createObjectURL(new Blob([json], {type: 'application/json'})),
      `${baseName}.json`,
    ),
};

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file'});
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? {name: file.name, byteCount: file.size, readText: () => file.text()} : null);
    });
    input.click();
  });
}

const captureView: DeviceAdapters['captureView'] = async (view, width, height) => {
  if (!(view.current instanceof HTMLElement)) {
    throw new Error('captureView needs a mounted view.');
  }
  return toPng(view.current, {
    canvasWidth: width,
    canvasHeight: height,
    pixelRatio: 1,
    includeQueryParams: true,
  });
};

export const browserAdapters = {
  storage: createAsyncStorage('duskreel'),
  notifier: new RecordingNotifier(),
  shareSheet,
  captureView,
  pickFile,
  clearImageCache: async () => undefined,
  playHapticTick: () => undefined,
  hideSplashScreen: () => undefined,
  Gradient,
  Blur,
  CachedImage,
} satisfies DeviceAdapters;

declare global {
  interface Window {
    /** For the developer console and the browser tests. */
    device: typeof browserAdapters;
  }
}

window.device = browserAdapters;
