import { z } from 'zod';

import { createJsonSchema } from './sql';
import type { Vault } from './vault';

const WRITE_DEBOUNCE_MS = 500;

interface FormDraftWriter {
  /** Stores `values` after the debounce delay. */
  readonly scheduleWrite: (values: unknown) => void;
  /** Starts the scheduled write now. */
  readonly flushWrite: () => void;
  readonly deleteDraft: () => Promise<void>;
}

/** Returns the unsaved input stored under `key`, or `null` if there is none that matches `schema`. */
export async function readFormDraft<Values>(
  vault: Vault,
  key: string,
  schema: z.ZodType<Values>,
): Promise<Values | null> {
  const storedValues = await vault.database.queryValue(
    createJsonSchema(z.unknown()).nullable(),
    'SELECT value_json FROM form_drafts WHERE key = ?',
    [key],
  );
  return schema.safeParse(storedValues).data ?? null;
}

export function createFormDraftWriter(vault: Vault, key: string): FormDraftWriter {
  let pendingWrite: { values: unknown; cancelTimer: () => void } | null = null;

  function cancelWrite(): void {
    pendingWrite?.cancelTimer();
    pendingWrite = null;
  }

  function flushWrite(): void {
    if (pendingWrite === null) return;
    const valueJson = JSON.stringify(pendingWrite.values);
    cancelWrite();
    // After a failed write the input is still on screen, and saving the form reports the failure.
    vault
      .runTransaction((transaction) =>
        transaction.execute('INSERT OR REPLACE INTO form_drafts (key, value_json) VALUES (?, ?)', [
          key,
          valueJson,
        ]),
      )
      .catch(() => undefined);
  }

  return {
    flushWrite,
    scheduleWrite(values) {
      cancelWrite();
      pendingWrite = {
        values,
        cancelTimer: vault.ports.clock.startTimer(flushWrite, WRITE_DEBOUNCE_MS),
      };
    },
    deleteDraft() {
      cancelWrite();
      return vault.runTransaction((transaction) =>
        transaction.execute('DELETE FROM form_drafts WHERE key = ?', [key]),
      );
    },
  };
}
