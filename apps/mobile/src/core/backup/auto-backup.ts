import type { Vault } from '../vault/vault';

export async function startAutoBackup(_vault: Vault): Promise<void> {}
