import { z } from "zod";

import type { SecureStore } from "../device/persistence";
import { parseJson } from "./parseJson";

const INDEX_KEY = "index";

const indexSchema = z.array(z.string());

/**
 * A secure store that can delete all its items, which the platform cannot list. A key joins the
 * index before its item is written and leaves after the item is deleted, so a crash orphans nothing.
 */
export class IndexedSecureStore {
  constructor(private readonly secureStore: SecureStore) {}

  getItem(key: string): Promise<string | null> {
    return this.secureStore.getItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.writeIndex([...new Set([...(await this.readIndex()), key])]);
    await this.secureStore.setItem(key, value);
  }

  async deleteItemsExcept(retainedKeys: string[]): Promise<void> {
    const keys = await this.readIndex();
    const unusedKeys = keys.filter((key) => !retainedKeys.includes(key));
    if (unusedKeys.length > 0) {
      await Promise.all(unusedKeys.map((key) => this.secureStore.deleteItem(key)));
      await this.writeIndex(keys.filter((key) => retainedKeys.includes(key)));
    }
  }

  private async readIndex(): Promise<string[]> {
    return parseJson((await this.secureStore.getItem(INDEX_KEY)) ?? "[]", indexSchema) ?? [];
  }

  private writeIndex(keys: string[]): Promise<void> {
    return keys.length === 0
      ? this.secureStore.deleteItem(INDEX_KEY)
      : this.secureStore.setItem(INDEX_KEY, JSON.stringify(keys));
  }
}
