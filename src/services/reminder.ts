import {createStore} from 'zustand/vanilla';

import type {NotificationPermission, Notifier} from '../adapters/deviceAdapters';
import {getReminderTime} from '../domain/queue';
import type {UserStore} from '../store/userStore';

interface ReminderState {
  permission: NotificationPermission;
}

/** Keeps the one scheduled notification in line with the queue, the settings and the permission. */
export class Reminder {
  readonly state = createStore<ReminderState>(() => ({permission: 'undetermined'}));
  private lastSync: Promise<void> = Promise.resolve();

  constructor(
    private readonly notifier: Notifier,
    private readonly store: UserStore,
  ) {}

  async requestPermission(): Promise<NotificationPermission> {
    const permission = await this.notifier.requestPermission();
    await this.sync();
    return permission;
  }

  /** Runs after any earlier call, so that the last change wins. A failure waits for the next call. */
  sync(): Promise<void> {
    this.lastSync = this.lastSync.then(() => this.updateSchedule()).catch(() => undefined);
    return this.lastSync;
  }

  private async updateSchedule(): Promise<void> {
    const permission = await this.notifier.getPermission();
    this.state.setState({permission});
    const time = getReminderTime(this.store.getData(), new Date());
    if (time && permission === 'granted') {
      await this.notifier.schedule(time);
    } else {
      await this.notifier.cancel();
    }
  }
}
