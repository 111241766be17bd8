import type { z } from 'zod/v3';

import type { Services } from '@/services/types';

export type ReadOutcome<Value> =
  { kind: 'stored'; value: Value } | { kind: 'absent' | 'unreadable' };

export interface StoredValue<Value> {
  read(): Promise<ReadOutcome<Value>>;
  write(value: Value): Promise<void>;
}

/**
 * A JSON value under `key`, validated by `schema`. Text that could not be read is copied to a
 * backup key before the first write replaces it.
 */
export function createStoredValue<Value>(
  { settingsStore, clock }: Pick<Services, 'settingsStore' | 'clock'>,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  let isBackupRequired = false;

  async function read(): Promise<ReadOutcome<Value>> {
    try {
      const text = await settingsStore.getItem(key);
      if (text === null) return { kind: 'absent' };
      return { kind: 'stored', value: schema.parse(JSON.parse(text)) };
    } catch {
      isBackupRequired = true;
      return { kind: 'unreadable' };
    }
  }

  async function write(value: Value): Promise<void> {
    if (isBackupRequired) {
      const text = await settingsStore.getItem(key);
      if (text !== null) await settingsStore.setItem(`${key}.backup.${clock.getEpochMs()}`, text);
      isBackupRequired = false;
    }
    await settingsStore.setItem(key, JSON.stringify(value));
  }

  return { read, write };
}
