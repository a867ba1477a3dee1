import type { Transaction } from '../vault/sql';

export async function updateSearchIndex(_transaction: Transaction): Promise<void> {}
