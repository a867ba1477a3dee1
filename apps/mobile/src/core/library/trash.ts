import type { Vault } from '../vault/vault';

export async function purgeExpiredDocuments(_vault: Vault): Promise<void> {}
