import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { startNotificationReconciler } from '../core/reminders/notification-reconciler';
import { hasOpenReminder } from '../core/reminders/reminder-repository';
import { usePermission } from '../state/use-permission';
import { useVaultQuery } from '../state/use-vault-query';
import { useVault } from '../state/vault-context';

function useNotificationReconciler(): void {
  const { t } = useTranslation('reminders');
  const vault = useVault();
  const { status, requestAccess } = usePermission('notificationScheduler');
  const { data: isPermissionNeeded } = useVaultQuery(['hasOpenReminder'], ({ database }) =>
    hasOpenReminder(database),
  );
  // Android 13 reports a permission that was never requested as denied, and prompts twice at most.
  const canPrompt = status === 'undetermined' || status === 'denied';
  const requestPermission = useEffectEvent(() => requestAccess().catch(() => undefined));

  useEffect(() => {
    if (isPermissionNeeded && canPrompt) void requestPermission();
  }, [isPermissionNeeded, canPrompt]);

  // A permission change restarts the reconciler, which reconciles at once.
  useEffect(() => {
    if (status === undefined) return undefined;
    return startNotificationReconciler(vault, t('notification', { returnObjects: true }));
  }, [vault, t, status]);
}

function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { notificationScheduler } = useVault().ports;
  useEffect(
    () =>
      notificationScheduler.subscribeToTaps(({ documentId }) => {
        if (documentId !== null) navigation.dispatch(StackActions.push('Document', { documentId }));
      }),
    [navigation, notificationScheduler],
  );
}

/** Keeps the OS's notifications current and opens a tapped one. Mount it after the navigator. */
export function NotificationCoordinator(): null {
  useNotificationReconciler();
  useNotificationTaps();
  return null;
}
