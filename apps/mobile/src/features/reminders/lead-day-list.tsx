import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '../../core/dates/calendar-date';
import {
  getFirstSchedulableDate,
  listUpcomingNotificationDates,
  NOTIFICATION_TIME,
} from '../../core/reminders/notification-dates';
import {
  LEAD_DAY_OPTIONS,
  setLeadDaySelected,
  type LeadDayCount,
  type ReminderFields,
} from '../../core/reminders/reminder';
import { formatDate } from '../../locales/format-date';
import { usePlatform } from '../../state/platform-context';
import { useToday } from '../../state/use-today';
import { Banner } from '../../ui/banner';
import { ListCard } from '../../ui/card';
import { CheckRow } from '../../ui/check-row';
import { LabeledGroup } from '../../ui/section';

interface LeadDayListProps {
  readonly fields: ReminderFields;
  readonly onChange: (leadDays: LeadDayCount[]) => void;
}

/** The lead times with their dates. One that has passed stays selected for a later renewal. */
export function LeadDayList({ fields, onChange }: LeadDayListProps): ReactNode {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const firstSchedulableDate = getFirstSchedulableDate(usePlatform().clock);
  const hasUpcomingNotification =
    listUpcomingNotificationDates(fields, firstSchedulableDate).length > 0;
  return (
    <>
      <LabeledGroup label={t('remindAt', { time: NOTIFICATION_TIME })}>
        <ListCard>
          {LEAD_DAY_OPTIONS.map((option) => {
            const date = addDays(fields.targetDate, -option);
            const hasPassed = date < firstSchedulableDate;
            const isSelected = fields.leadDays.includes(option);
            return (
              <CheckRow
                key={option}
                role="checkbox"
                title={t('leadDays', { count: option })}
                subtitle={hasPassed ? t('editor.passed') : formatDate(date, today)}
                isChecked={isSelected && !hasPassed}
                isDisabled={hasPassed}
                onPress={() => onChange(setLeadDaySelected(fields.leadDays, option, !isSelected))}
              />
            );
          })}
        </ListCard>
      </LabeledGroup>
      {!hasUpcomingNotification && (
        <Banner tone="brand" icon="information-circle-outline" message={t('editor.noneLeft')} />
      )}
    </>
  );
}
