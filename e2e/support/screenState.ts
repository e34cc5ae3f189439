import type {Device} from './device';

export const LONG_NAME =
  'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb, Restored';

/** One state of one screen. Each is captured as a screenshot and checked for accessibility. */
export interface ScreenState {
  /** The screenshot's file name, such as "home-offline". */
  name: string;
  /** A main state is also captured on a small and a large phone, and with large text. */
  isMain?: boolean;
  /** Launches the app, reaches the state and waits until its content is visible. */
  open(device: Device): Promise<void>;
}
