import { useLockStore } from '@paperlatch/mobile/src/state/lock-store';
import { useTransition, type ReactNode } from 'react';

import { SAMPLE_PIN, type PreviewControls } from '../preview-controls';
import { SAMPLE_DOCUMENTS } from '../sample-vault/sample-documents';

export function VaultControls({ controls }: { readonly controls: PreviewControls }): ReactNode {
  const [isPending, startTransition] = useTransition();
  const isWritable = useLockStore(({ status }) => status === 'setup' || status === 'unlocked');
  const isDisabled = isPending || !isWritable;
  return (
    <section>
      <h2>Vault</h2>
      <button
        type="button"
        disabled={isDisabled}
        onClick={() => startTransition(() => controls.addSampleDocuments(SAMPLE_DOCUMENTS))}
      >
        Load sample vault
      </button>
      <button
        type="button"
        disabled={isDisabled}
        onClick={() => startTransition(() => controls.addSyntheticDocuments(10_000))}
      >
        Add 10,000 documents
      </button>
      <button
        type="button"
        disabled={isPending}
        onClick={() => startTransition(controls.resetDevice)}
      >
        Reset the phone
      </button>
      <p>
        {isPending ? 'Working…' : `Loading before setup creates a vault with PIN ${SAMPLE_PIN}.`}
      </p>
    </section>
  );
}
