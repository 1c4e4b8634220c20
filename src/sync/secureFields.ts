import { z } from "zod";

import type { SecureStore } from "../device/persistence";
import { IndexedSecureStore } from "../storage/indexedSecureStore";
import { parseJson } from "../storage/parseJson";
import type { BaseRecord } from "./entityDefinition";

const secureValuesSchema = z.record(z.string(), z.unknown());

type SecureValues = z.infer<typeof secureValuesSchema>;

interface Change {
  changeIds: string[];
}

export function splitSecureFields(
  record: BaseRecord,
  fieldNames: readonly string[] = [],
): { publicRecord: BaseRecord; secureValues: SecureValues } {
  if (fieldNames.length === 0) {
    return { publicRecord: record, secureValues: {} };
  }
  const entries = Object.entries(record).filter(([, value]) => value !== undefined);
  const publicEntries = entries.filter(([name]) => !fieldNames.includes(name));
  return {
    publicRecord: { ...Object.fromEntries(publicEntries), id: record.id },
    secureValues: Object.fromEntries(entries.filter(([name]) => fieldNames.includes(name))),
  };
}

function getChangeKey({ changeIds }: Change): string {
  return `change.${changeIds.at(-1)}`;
}

/** The secure fields of unsent changes, each under its change id. */
export class SecureFieldStore {
  private readonly store: IndexedSecureStore;

  constructor(secureStore: SecureStore) {
    this.store = new IndexedSecureStore(secureStore);
  }

  async readValues(change: Change): Promise<SecureValues> {
    const text = await this.store.getItem(getChangeKey(change));
    return parseJson(text ?? "{}", secureValuesSchema) ?? {};
  }

  async writeValues(change: Change, values: SecureValues): Promise<void> {
    if (Object.keys(values).length > 0) {
      await this.store.setItem(getChangeKey(change), JSON.stringify(values));
    }
  }

  deleteValuesExcept(changes: Change[]): Promise<void> {
    return this.store.deleteItemsExcept(changes.map(getChangeKey));
  }
}
