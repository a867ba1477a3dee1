import type { DocumentType } from '../documents/document';
import { readSetting, writeSetting, type Setting } from '../vault/settings';
import type { SqlReader } from '../vault/sql';
import type { Vault } from '../vault/vault';
import { leadDaysSchema, setLeadDaySelected, type LeadDayCount } from './reminder';

export const DEFAULT_LEAD_DAYS_SETTING: Setting<LeadDayCount[]> = {
  key: 'reminderDefaults',
  schema: leadDaysSchema,
  defaultValue: [30, 7],
};

export function saveDefaultLeadDays(vault: Vault, leadDays: LeadDayCount[]): Promise<void> {
  return vault.runTransaction((transaction) =>
    writeSetting(transaction, DEFAULT_LEAD_DAYS_SETTING, leadDays),
  );
}

/** Returns a new reminder's lead days. A passport or ID takes months to renew, so it also gets 90. */
export async function readInitialLeadDays(
  reader: SqlReader,
  docType: DocumentType,
): Promise<LeadDayCount[]> {
  const leadDays = await readSetting(reader, DEFAULT_LEAD_DAYS_SETTING);
  return docType === 'passport' || docType === 'id'
    ? setLeadDaySelected(leadDays, 90, true)
    : leadDays;
}
