import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {createEmptyUserData, type UserData} from '../domain/records';
import type {Title} from '../domain/title';
import {type LoadResult, loadUserData} from './loadUserData';
import {serializeChanges, type StorageEntries} from './serializeUserData';
import {serializeTitles, TitleCache} from './titleCache';

export type Reducer = (data: UserData) => UserData;

export interface UserStoreState {
  data: UserData;
  /** True from a failed write until the next successful one. */
  hasUnsavedChanges: boolean;
  corruptValueCount: number;
}

/** The viewer's records: in memory for reading, with each change written in one transaction. */
export class UserStore {
  readonly state: StoreApi<UserStoreState>;
  readonly titles: TitleCache;
  /** What storage holds, or null when the next write must write everything. */
  private persistedData: UserData | null;
  private pendingEntries: StorageEntries;
  private lastOperation: Promise<unknown> = Promise.resolve();

  /** Rejects when storage is unreadable or has a newer format, and then writes nothing. */
  static async open(storage: AsyncStorage): Promise<UserStore> {
    const store = new UserStore(storage, await loadUserData(storage));
    await store.flush();
    return store;
  }

  private constructor(
    private readonly storage: AsyncStorage,
    {data, corruptValueCount, repairEntries}: LoadResult,
  ) {
    this.state = createStore<UserStoreState>(() => ({
      data,
      hasUnsavedChanges: false,
      corruptValueCount,
    }));
    this.titles = new TitleCache(storage);
    this.persistedData = repairEntries ? null : data;
    this.pendingEntries = repairEntries ?? {};
  }

  getData(): UserData {
    return this.state.getState().data;
  }

  /**
   * Applies a change at once and saves it with the `titles` that it refers to. After a failed write
   * the change stays in memory and is part of the next write.
   */
  update(reduce: Reducer, titles: Title[] = []): void {
    const data = reduce(this.getData());
    if (data === this.getData()) {
      return;
    }
    this.titles.addToMemory(titles);
    this.pendingEntries = {...this.pendingEntries, ...serializeTitles(titles)};
    this.state.setState({data});
    this.flush();
  }

  /** Saves a change first and applies it only on success. Rejects, changing nothing, on failure. */
  commit(reduce: Reducer, titles: Title[]): Promise<void> {
    return this.enqueue(async () => {
      const initialData = this.getData();
      const data = reduce(initialData);
      await this.write(data, serializeTitles(titles));
      this.titles.addToMemory(titles);
      // An update during the write has queued its own flush, which saves the combined result.
      this.state.setState({data: this.getData() === initialData ? data : reduce(this.getData())});
    });
  }

  /** Writes the unsaved changes. A failure is reported through `hasUnsavedChanges`. */
  flush(): Promise<void> {
    return this.enqueue(() => this.write(this.getData(), {})).catch(() =>
      this.state.setState({hasUnsavedChanges: true}),
    );
  }

  /** Empties storage, the title cache included. Rejects, changing nothing, on failure. */
  clear(): Promise<void> {
    return this.enqueue(async () => {
      await this.storage.clear();
      this.titles.clearMemory();
      this.persistedData = null;
      this.pendingEntries = {};
      this.state.setState({
        data: createEmptyUserData(),
        hasUnsavedChanges: false,
        corruptValueCount: 0,
      });
    });
  }

  dismissCorruptionNotice(): void {
    this.state.setState({corruptValueCount: 0});
  }

  private enqueue(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private async write(data: UserData, titleEntries: StorageEntries): Promise<void> {
    const {pendingEntries} = this;
    const entries = {
      ...pendingEntries,
      ...titleEntries,
      ...serializeChanges(this.persistedData, data),
    };
    this.pendingEntries = {};
    try {
      if (Object.keys(entries).length > 0) {
        await this.storage.setMany(entries);
      }
    } catch (error) {
      this.pendingEntries = {...pendingEntries, ...this.pendingEntries};
      throw error;
    }
    this.persistedData = data;
    if (this.state.getState().hasUnsavedChanges) {
      this.state.setState({hasUnsavedChanges: false});
    }
  }
}
