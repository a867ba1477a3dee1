import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, type CalendarDate } from '../core/dates/calendar-date';
import { getDeadlineUrgency } from '../core/dates/deadline-urgency';
import { useToday } from '../state/use-today';
import { Badge } from '../ui/badge';

/** The days left until `date`. Renders nothing for a distant date. */
export function DeadlineBadge({ date }: { readonly date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const remainingDayCount = countDaysBetween(useToday(), date);
  const urgency = getDeadlineUrgency(remainingDayCount);
  if (urgency === 'distant') return null;
  if (urgency === 'overdue') return <Badge tone="danger" label={t('dates.overdue')} />;
  const label =
    remainingDayCount === 0 ? t('dates.today') : t('dayCount', { count: remainingDayCount });
  return <Badge tone={urgency === 'imminent' ? 'danger' : 'warning'} label={label} />;
}
