import { z } from 'zod';

import { readSetting, writeSetting, type Setting } from '../vault/settings';
import type { SqlReader } from '../vault/sql';
import type { Vault } from '../vault/vault';

export const SORT_ORDERS = ['updatedAt', 'title', 'expiryDate'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const SORT_ORDER_SETTING: Setting<SortOrder> = {
  key: 'librarySortOrder',
  schema: z.enum(SORT_ORDERS),
  defaultValue: 'updatedAt',
};

export function readSortOrder(reader: SqlReader): Promise<SortOrder> {
  return readSetting(reader, SORT_ORDER_SETTING);
}

export function saveSortOrder(vault: Vault, sortOrder: SortOrder): Promise<void> {
  return vault.runTransaction((transaction) =>
    writeSetting(transaction, SORT_ORDER_SETTING, sortOrder),
  );
}
