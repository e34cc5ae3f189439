import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {ComponentType, ReactNode, RefObject} from 'react';
import type {StyleProp, View, ViewStyle} from 'react-native';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces any scheduled reminder. `time` must be in the future. */
  schedule(time: Date): Promise<void>;
  cancel(): Promise<void>;
  /** Reports each tap on the reminder, also one that launched the app. Returns the unsubscriber. */
  subscribeToPress(listener: () => void): () => void;
}

/** Each method also resolves when the viewer dismisses the sheet. */
export interface ShareSheet {
  shareLink(message: string, url: string): Promise<void>;
  shareImage(pngDataUri: string): Promise<void>;
  shareJsonFile(baseName: string, json: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number | null;
  readText(): Promise<string>;
}

export interface GradientProps {
  colors: string[];
  locations?: number[];
  /** Defaults to vertical, from top to bottom. */
  direction?: 'vertical' | 'horizontal' | 'diagonal';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fills its parent and blurs what is behind it. */
export interface BlurProps {
  amount: number;
}

/** Fills its parent, cropping the image to cover it. */
export interface CachedImageProps {
  uri: string;
  blurRadius: number;
  onLoad?: () => void;
  onError: () => void;
}

/** What only a phone has. The entry point passes the native set; dev/ and test/ pass their own. */
export interface DeviceAdapters {
  storage: AsyncStorage;
  notifier: Notifier;
  shareSheet: ShareSheet;
  /** Renders a mounted view to a PNG data URI of the given size in pixels. */
  captureView(view: RefObject<View | null>, width: number, height: number): Promise<string>;
  /** Resolves to null when the viewer cancels. */
  pickFile(): Promise<PickedFile | null>;
  clearImageCache(): Promise<void>;
  playHapticTick(): void;
  hideSplashScreen(): void;
  Gradient: ComponentType<GradientProps>;
  Blur: ComponentType<BlurProps>;
  CachedImage: ComponentType<CachedImageProps>;
}
