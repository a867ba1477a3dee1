import type { Vault } from '../vault/vault';

export async function startOcrQueue(_vault: Vault): Promise<void> {}
