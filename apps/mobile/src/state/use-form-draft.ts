import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { z } from 'zod';

import { createFormDraftWriter, readFormDraft } from '../core/vault/form-drafts';
import { useVault } from './vault-context';

export interface FormDraft<Values> {
  /** Resolves to the unsaved input found when the form opened, or to `null`. */
  readonly query: UseQueryResult<Values | null>;
  /** The unsaved input, or `null` while the form is unchanged. */
  readonly values: Values | null;
  readonly setValues: (values: Values) => void;
  /** Deletes the stored input. Call it after the form is saved or discarded. */
  readonly deleteDraft: () => Promise<void>;
}

/** Holds a form's unsaved input and mirrors it into the vault. `key` must not change. */
export function useFormDraft<Values>(key: string, schema: z.ZodType<Values>): FormDraft<Values> {
  const vault = useVault();
  const query = useQuery({
    queryKey: ['formDraft', key],
    queryFn: () => readFormDraft(vault, key, schema),
  });
  const [editedValues, setEditedValues] = useState<Values | null>(null);
  const [writer] = useState(() => createFormDraftWriter(vault, key));

  useEffect(() => {
    vault.lockSignal.addEventListener('abort', writer.flushWrite);
    const unsubscribe = vault.ports.appLifecycle.subscribeToState(writer.flushWrite);
    return () => {
      writer.flushWrite();
      vault.lockSignal.removeEventListener('abort', writer.flushWrite);
      unsubscribe();
    };
  }, [vault, writer]);

  return {
    query,
    values: editedValues ?? query.data ?? null,
    setValues(values) {
      setEditedValues(values);
      writer.scheduleWrite(values);
    },
    deleteDraft: writer.deleteDraft,
  };
}
