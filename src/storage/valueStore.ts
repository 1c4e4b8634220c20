import type { z } from "zod";

import type { KeyValueStorage } from "../device/persistence";
import { parseJson } from "./parseJson";

const INVALID_KEY_PREFIX = "invalid:";

interface ValueStoreOptions<TValue> {
  storage: KeyValueStorage;
  /** The first part of every key. */
  name: string;
  schema: z.ZodType<TValue>;
  /** Runs before an invalid value is moved, so that the owner can arrange to fetch it again. */
  onInvalidValue?: () => Promise<void>;
}

/** JSON values of one schema. A value that fails to parse moves to an `invalid:` key. */
export class ValueStore<TValue> {
  private readonly keyPrefix: string;

  constructor(private readonly options: ValueStoreOptions<TValue>) {
    this.keyPrefix = `${options.name}.`;
  }

  async readValue(id: string): Promise<TValue | undefined> {
    return (await this.readKeys([this.keyPrefix + id])).get(id);
  }

  async readAllValues(): Promise<Map<string, TValue>> {
    const keys = await this.options.storage.getAllKeys();
    return this.readKeys(keys.filter((key) => key.startsWith(this.keyPrefix)));
  }

  writeValues(entries: [id: string, value: TValue][]): Promise<void> {
    return this.options.storage.multiSet(
      entries.map(([id, value]) => [this.keyPrefix + id, JSON.stringify(value)]),
    );
  }

  removeValues(ids: string[]): Promise<void> {
    return this.options.storage.multiRemove(ids.map((id) => this.keyPrefix + id));
  }

  private async readKeys(keys: string[]): Promise<Map<string, TValue>> {
    const values = new Map<string, TValue>();
    for (const [key, text] of await this.options.storage.multiGet(keys)) {
      if (text === null) {
        continue;
      }
      const value = parseJson(text, this.options.schema);
      if (value === undefined) {
        await this.moveInvalidValue(key, text);
      } else {
        values.set(key.slice(this.keyPrefix.length), value);
      }
    }
    return values;
  }

  private async moveInvalidValue(key: string, text: string): Promise<void> {
    const { storage, onInvalidValue } = this.options;
    await onInvalidValue?.();
    const keys = await storage.getAllKeys();
    const invalidCount = keys.filter((other) => other.startsWith(INVALID_KEY_PREFIX)).length;
    await storage.multiSet([[`${INVALID_KEY_PREFIX}${invalidCount}:${key}`, text]]);
    await storage.multiRemove([key]);
  }
}
