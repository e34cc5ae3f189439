import {Image, View} from 'react-native';

import type {DeviceAdapters} from '../../src/adapters/deviceAdapters';
import type {MemoryStorage} from './memoryStorage';
import {RecordingNotifier} from './recordingNotifier';

export function createFakeAdapters(storage: MemoryStorage) {
  return {
    storage,
    notifier: new RecordingNotifier(),
    shareSheet: {
      shareLink: jest.fn().mockResolvedValue(undefined),
      shareImage: jest.fn().mockResolvedValue(undefined),
      shareJsonFile: jest.fn().mockResolvedValue(undefined),
    },
    captureView: jest.fn().mockResolvedValue('data:image/png;base64,AAAA'),
    pickFile: jest.fn().mockResolvedValue(null),
    clearImageCache: jest.fn().mockResolvedValue(undefined),
    playHapticTick: jest.fn(),
    hideSplashScreen: jest.fn(),
    Gradient: ({style, children}) => <View style={style}>{children}</View>,
    Blur: () => <View testID="blur-view" />,
    CachedImage: ({uri, ...props}) => <Image testID="image" source={{uri}} {...props} />,
  } satisfies DeviceAdapters;
}
