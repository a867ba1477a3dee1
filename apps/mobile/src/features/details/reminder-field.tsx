import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAsyncAction } from '../../state/use-async-action';
import { usePermission } from '../../state/use-permission';
import { Banner } from '../../ui/banner';
import { SwitchRow } from '../../ui/switch-row';
import { fieldStyles } from './field-styles';
import type { DetailsForm } from './use-details-form';

export function ReminderField({ form }: { readonly form: DetailsForm }): ReactNode {
  const { t } = useTranslation('details');
  const { status, requestAccess } = usePermission('notificationScheduler');
  const requestAction = useAsyncAction(requestAccess);
  const { isReminderRequested } = form.values;
  return (
    <>
      <SwitchRow
        title={t('reminder.switch')}
        isOn={isReminderRequested}
        onChange={(isOn) => {
          form.changeValues({ isReminderRequested: isOn });
          if (isOn && status === 'undetermined') requestAction.run();
        }}
      />
      {isReminderRequested && (status === 'denied' || status === 'blocked') && (
        <View style={fieldStyles.rowFooter}>
          <Banner
            icon="notifications-off-outline"
            message={t('reminder.notificationsOff')}
            action={{ label: t('reminder.enable'), onPress: requestAction.run }}
          />
        </View>
      )}
    </>
  );
}
