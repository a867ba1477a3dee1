import { getUnlockedVault } from '@paperlatch/mobile/src/core/access/lock-state';
import type { Vault } from '@paperlatch/mobile/src/core/vault/vault';
import { setUpVault, stopApp, useLockStore } from '@paperlatch/mobile/src/state/lock-store';
import { addSyntheticDocuments } from '@paperlatch/mobile/test/synthetic-documents';

import type { PreviewPlatform } from './preview-platform';
import { addSampleDocument } from './sample-vault/add-sample-document';
import type { SampleDocument } from './sample-vault/sample-documents';

export const SAMPLE_PIN = '1234';

export interface PreviewControls {
  /** Adds to the unlocked vault. Before setup, it first creates a vault with `SAMPLE_PIN`. */
  readonly addSampleDocuments: (samples: readonly SampleDocument[]) => Promise<void>;
  readonly addSyntheticDocuments: (documentCount: number) => Promise<void>;
  /** Advances the clock and delivers the notifications that become due. */
  readonly advanceTime: (durationMs: number) => void;
  /** Deletes everything that the preview stored, and reloads it. */
  readonly resetDevice: () => Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewControls & { readonly platform: PreviewPlatform };
  }
}

export function createPreviewControls(platform: PreviewPlatform): PreviewControls {
  const { clock, notificationScheduler, fileStore } = platform;

  async function getOrCreateVault(): Promise<Vault> {
    if (useLockStore.getState().status === 'setup') {
      await setUpVault(platform, {
        pin: SAMPLE_PIN,
        autoLockDelaySeconds: 60,
        biometricPrompt: null,
      });
    }
    const vault = getUnlockedVault(useLockStore.getState());
    if (vault === null) throw new Error('The vault must be unlocked before documents are added');
    return vault;
  }

  return {
    async addSampleDocuments(samples) {
      const vault = await getOrCreateVault();
      for (const sample of samples) await addSampleDocument(vault, sample);
    },
    async addSyntheticDocuments(documentCount) {
      await addSyntheticDocuments(await getOrCreateVault(), { documentCount });
    },
    advanceTime(durationMs) {
      notificationScheduler.deliverDueNotifications(clock.getEpochMs() + durationMs);
      clock.advanceTime(durationMs);
    },
    async resetDevice() {
      const vault = getUnlockedVault(useLockStore.getState());
      stopApp();
      await vault?.close();
      await fileStore.deleteAllFiles();
      localStorage.clear();
      location.reload();
    },
  };
}
