import type {NotificationPermission, Notifier} from '../../src/adapters/deviceAdapters';

/** A Notifier that records the scheduled time instead of showing a notification. */
export class RecordingNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';
  /** What the viewer answers when asked. */
  promptResult: NotificationPermission = 'granted';
  scheduledTime: Date | null = null;
  private readonly pressListeners = new Set<() => void>();

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async schedule(time: Date): Promise<void> {
    this.scheduledTime = time;
  }

  async cancel(): Promise<void> {
    this.scheduledTime = null;
  }

  subscribeToPress(listener: () => void): () => void {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  pressNotification(): void {
    this.pressListeners.forEach(listener => listener());
  }
}
