import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NOTIFICATION_TIME } from '../core/reminders/notification-dates';
import {
  LEAD_DAY_OPTIONS,
  setLeadDaySelected,
  type LeadDayCount,
} from '../core/reminders/reminder';
import {
  DEFAULT_LEAD_DAYS_SETTING,
  saveDefaultLeadDays,
} from '../core/reminders/reminder-defaults';
import { readSetting } from '../core/vault/settings';
import { useAsyncAction } from '../state/use-async-action';
import { useVaultQuery } from '../state/use-vault-query';
import { useVault } from '../state/vault-context';
import { ListCard } from '../ui/card';
import { CheckRow } from '../ui/check-row';
import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';
import { LabeledGroup } from '../ui/section';
import { Sheet } from '../ui/sheet';
import { QueryBoundary } from './query-boundary';

/** The Settings row that shows and edits the default lead days. */
export function ReminderDefaultsRow(): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const vault = useVault();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useVaultQuery(['defaultLeadDays'], ({ database }) =>
    readSetting(database, DEFAULT_LEAD_DAYS_SETTING),
  );
  const saveAction = useAsyncAction((leadDays: LeadDayCount[]) =>
    saveDefaultLeadDays(vault, leadDays),
  );

  function formatLeadDays(leadDays: readonly LeadDayCount[]): string {
    if (leadDays.length === 0) return t('common:none');
    return t('defaults.value', { count: Math.max(...leadDays), leadDays: leadDays.join(', ') });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="notifications-outline" />}
        title={t('defaults.title')}
        value={query.data && formatLeadDays(query.data)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('defaults.title')} onClose={() => setIsSheetOpen(false)}>
        <QueryBoundary query={query}>
          {(leadDays) => (
            <LabeledGroup
              label={t('remindAt', { time: NOTIFICATION_TIME })}
              footnote={t('defaults.footnote')}
            >
              <ListCard>
                {LEAD_DAY_OPTIONS.map((option) => (
                  <CheckRow
                    key={option}
                    role="checkbox"
                    title={t('leadDays', { count: option })}
                    isChecked={leadDays.includes(option)}
                    onPress={() =>
                      saveAction.run(
                        setLeadDaySelected(leadDays, option, !leadDays.includes(option)),
                      )
                    }
                  />
                ))}
              </ListCard>
            </LabeledGroup>
          )}
        </QueryBoundary>
      </Sheet>
    </>
  );
}
