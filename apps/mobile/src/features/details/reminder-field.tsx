import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../state/use-async-action';
import { usePermission } from '../../state/use-permission';
import { SwitchRow } from '../../ui/switch-row';
import type { DetailsForm } from './use-details-form';

export function ReminderField({ form }: { readonly form: DetailsForm }): ReactNode {
  const { t } = useTranslation('details');
  const { status, requestAccess } = usePermission('notificationScheduler');
  const requestAction = useAsyncAction(requestAccess);
  return (
    <SwitchRow
      title={t('remindMe')}
      isOn={form.values.isReminderRequested}
      onChange={(isOn) => {
        form.changeValues({ isReminderRequested: isOn });
        if (isOn && status === 'undetermined') requestAction.run();
      }}
    />
  );
}
