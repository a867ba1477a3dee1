import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateRow } from '../../components/date-row';
import { NotificationPermissionBanner } from '../../components/notification-permission-banner';
import { reminderKindSchema, type ReminderFields } from '../../core/reminders/reminder';
import type { ReminderEditorData } from '../../core/reminders/reminder-editor-data';
import { formatFullDate } from '../../locales/format-date';
import { ListCard } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { LabeledGroup } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { LeadDayList } from './lead-day-list';

interface ReminderFormProps {
  readonly data: ReminderEditorData;
  readonly fields: ReminderFields;
  readonly onChange: (fields: ReminderFields) => void;
}

export function ReminderForm({ data, fields, onChange }: ReminderFormProps): ReactNode {
  const { t } = useTranslation('reminders');
  const otherDeadlines = data.detectedDeadlines.filter(({ date }) => date !== fields.targetDate);
  return (
    <>
      <NotificationPermissionBanner />
      <SegmentedControl
        label={t('editor.kind')}
        options={reminderKindSchema.options.map((kind) => ({
          value: kind,
          label: t(`kinds.${kind}`),
        }))}
        value={fields.kind}
        onChange={(kind) => onChange({ ...fields, kind })}
      />
      <View>
        <LabeledGroup
          footnote={fields.targetDate === data.expiryDate ? t('editor.followsExpiry') : undefined}
        >
          <ListCard>
            <DateRow
              title={t('editor.date')}
              value={fields.targetDate}
              onChange={(targetDate) => onChange({ ...fields, targetDate })}
            />
          </ListCard>
        </LabeledGroup>
        {otherDeadlines.map(({ date, kind }) => (
          <Chip
            key={`${kind}/${date}`}
            variant="suggestion"
            leadingIcon="sparkles-outline"
            label={t(kind === 'return' ? 'editor.useReturn' : 'editor.useExpiry', {
              date: formatFullDate(date),
            })}
            onPress={() =>
              onChange({
                ...fields,
                targetDate: date,
                kind: kind === 'return' ? 'return' : 'renewal',
              })
            }
          />
        ))}
      </View>
      <LeadDayList fields={fields} onChange={(leadDays) => onChange({ ...fields, leadDays })} />
    </>
  );
}
