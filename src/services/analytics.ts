import type {ApiSchemas} from '../domain/vocabulary';
import type {UserStore} from '../store/userStore';
import type {ApiClient} from './apiClient';

const BATCH_SIZE = 20;
const BATCH_DELAY_MS = 30_000;

type UsageEvent = ApiSchemas['UsageEvent'];

/** Batches anonymous usage events in memory. A batch that cannot be sent is dropped. */
export class Analytics {
  private events: UsageEvent[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly api: ApiClient,
    private readonly store: UserStore,
  ) {}

  trackEvent(name: UsageEvent['name'], titleId?: string): void {
    if (!this.isEnabled()) {
      return;
    }
    this.events.push({name, titleId});
    if (this.events.length >= BATCH_SIZE) {
      this.flush();
    } else {
      this.timer ??= setTimeout(() => this.flush(), BATCH_DELAY_MS);
    }
  }

  flush(): void {
    const {events} = this;
    this.discardEvents();
    if (events.length > 0 && this.isEnabled()) {
      this.api.sendEvents(events).catch(() => undefined);
    }
  }

  discardEvents(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.events = [];
  }

  /** Onboarding discloses the collection, so nothing is recorded before it ends. */
  private isEnabled(): boolean {
    const {analyticsOn, onboarded} = this.store.getData().settings;
    return analyticsOn && onboarded;
  }
}
