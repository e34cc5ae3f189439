import FastImage from '@d11/react-native-fast-image';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import {trigger as triggerHaptic} from 'react-native-haptic-feedback';
import {captureRef} from 'react-native-view-shot';

import type {DeviceAdapters} from '../deviceAdapters';
import {pickFile} from './filePicker';
import {Blur, CachedImage, Gradient} from './nativeComponents';
import {createNotifier} from './notifier';
import {shareSheet} from './shareSheet';

export const nativeAdapters: DeviceAdapters = {
  storage: createAsyncStorage('duskreel'),
  notifier: createNotifier(),
  shareSheet,
  captureView: (view, width, height) =>
    captureRef(view, {format: 'png', result: 'data-uri', width, height, sizeUnit: 'px'}),
  pickFile,
  async clearImageCache() {
    await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
  },
  playHapticTick: () => triggerHaptic('impactLight'),
  hideSplashScreen() {
    BootSplash.hide({fade: true});
  },
  Gradient,
  Blur,
  CachedImage,
};
