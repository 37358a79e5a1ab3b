import type {
  ChildProfile,
  ExplanationDetail,
  ExplanationSummary,
} from '@pintoku/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {ApiResponse} from '../api/ApiClient';

export interface CacheEntry {
  /** Its progress fields are newer than those of the stored detail. */
  summary: ExplanationSummary;
  /** ISO 8601: when it was created or last opened. The oldest is evicted first. */
  usedAt: string;
  /** The detail and all of its media are on the device. */
  isComplete: boolean;
  hasUnsentProgress: boolean;
}

export interface ReadingLevelChange {
  profileId: string;
  changes: Partial<Pick<ChildProfile, 'grade' | 'furiganaMode'>>;
}

interface StoredState {
  /** A change of format takes the next number, and a step in `open` from the one before. */
  version: 1;
  account: ApiResponse<'getAccount'> | null;
  activeProfileId: string | null;
  /** Oldest first. */
  unsentChanges: ReadingLevelChange[];
  entries: CacheEntry[];
}

const KEY_PREFIX = 'pintoku/account/';
const STATE_KEY = `${KEY_PREFIX}state`;
const getDetailKey = (id: string) => `${KEY_PREFIX}explanation/${id}`;

const EMPTY_STATE: StoredState = {
  version: 1,
  account: null,
  activeProfileId: null,
  unsentChanges: [],
  entries: [],
};

/** The server has every record, so an unreadable one counts as missing. */
async function readRecord<Value>(key: string): Promise<Value | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
  } catch {
    return null;
  }
}

/** The signed-in account's records on this device. */
export class DeviceStorage {
  state: StoredState;
  private isCleared = false;

  private constructor(state: StoredState) {
    this.state = state;
  }

  static async open(): Promise<DeviceStorage> {
    const state = await readRecord<StoredState>(STATE_KEY);
    return new DeviceStorage(
      state?.version === EMPTY_STATE.version ? state : EMPTY_STATE,
    );
  }

  /** `state` changes at once; the promise settles when it has been written. */
  async updateState(changes: Partial<StoredState>): Promise<void> {
    this.state = {...this.state, ...changes};
    await this.writeRecord(STATE_KEY, this.state);
  }

  readDetail(id: string): Promise<ExplanationDetail | null> {
    return readRecord(getDetailKey(id));
  }

  writeDetail(explanation: ExplanationDetail): Promise<boolean> {
    return this.writeRecord(getDetailKey(explanation.id), explanation);
  }

  removeDetails(ids: string[]): Promise<void> {
    return AsyncStorage.multiRemove(ids.map(getDetailKey));
  }

  /** Removes every record. Later writes, from requests still in flight, are dropped. */
  async clear(): Promise<void> {
    this.isCleared = true;
    const keys = await AsyncStorage.getAllKeys();
    await Promise.all(
      keys
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(key => AsyncStorage.removeItem(key)),
    );
  }

  /** Returns whether it was written: a full disk must not stop online use. */
  private async writeRecord(key: string, value: unknown): Promise<boolean> {
    return (
      !this.isCleared &&
      AsyncStorage.setItem(key, JSON.stringify(value)).then(
        () => true,
        () => false,
      )
    );
  }
}
