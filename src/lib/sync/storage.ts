/** The part of AsyncStorage that the cache and the queue use. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The keys below one prefix. Writes are applied in the order in which they were requested. */
export class StorageScope {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  async readAll(): Promise<Map<string, string>> {
    const keys = await this.getStoredKeys();
    const entries = keys.length > 0 ? await this.storage.multiGet(keys) : [];
    return new Map(entries.map(([key, value]) => [key.slice(this.prefix.length), value ?? '']));
  }

  writeEntries(entries: [string, string][]): Promise<void> {
    return this.appendWrite(async () => {
      if (entries.length === 0) return;
      await this.storage.multiSet(entries.map(([key, value]) => [this.prefix + key, value]));
    });
  }

  removeKeys(keys: string[]): Promise<void> {
    return this.appendWrite(() => this.removeStoredKeys(keys.map((key) => this.prefix + key)));
  }

  removeAll(shouldKeep: (key: string) => boolean = () => false): Promise<void> {
    return this.appendWrite(async () => {
      const keys = await this.getStoredKeys();
      await this.removeStoredKeys(keys.filter((key) => !shouldKeep(key.slice(this.prefix.length))));
    });
  }

  /** Resolves when every write requested so far has ended. */
  waitForWrites(): Promise<unknown> {
    return this.lastWrite;
  }

  private async getStoredKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }

  private async removeStoredKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private appendWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write);
    this.lastWrite = result.catch(() => undefined);
    return result;
  }
}
