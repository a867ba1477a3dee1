import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../state/use-async-action';
import { useNotificationPermission } from '../state/use-notification-permission';
import { Banner } from '../ui/banner';

/** Renders nothing unless the user has denied notifications. */
export function NotificationPermissionBanner(): ReactNode {
  const { t } = useTranslation('reminders');
  const { status, requestAccess } = useNotificationPermission();
  const enableAction = useAsyncAction(requestAccess);
  if (status !== 'denied' && status !== 'blocked') return null;
  return (
    <Banner
      icon="notifications-off-outline"
      message={t('permission.message')}
      action={{ label: t('permission.enable'), onPress: enableAction.run }}
    />
  );
}
