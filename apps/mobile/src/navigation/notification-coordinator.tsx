import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { startNotificationReconciler } from '../core/reminders/notification-reconciler';
import { shouldPromptForPermission } from '../core/reminders/permission-prompt';
import { useNotificationPermission } from '../state/use-notification-permission';
import { useVaultQuery } from '../state/use-vault-query';
import { useVault } from '../state/vault-context';

function usePermissionPrompt(): void {
  const { status, requestAccess } = useNotificationPermission();
  const { data: shouldPrompt } = useVaultQuery(
    ['shouldPromptForPermission', status],
    ({ database }) => shouldPromptForPermission(database, status),
  );
  const requestPermission = useEffectEvent(() => requestAccess().catch(() => undefined));
  useEffect(() => {
    if (shouldPrompt) void requestPermission();
  }, [shouldPrompt]);
}

function useNotificationReconciler(): void {
  const { t } = useTranslation('reminders');
  const vault = useVault();
  const { status } = useNotificationPermission();
  // A permission change restarts the reconciler, which reconciles at once.
  useEffect(() => {
    if (status === undefined) return undefined;
    return startNotificationReconciler(vault, t('notification', { returnObjects: true }));
  }, [vault, t, status]);
}

function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { notificationScheduler } = useVault().ports;
  const openDocument = useEffectEvent((documentId: string) => {
    const { name, params = {} } = navigation.getState()?.routes.at(-1) ?? {};
    const isOpen =
      name === 'Document' && 'documentId' in params && params.documentId === documentId;
    if (!isOpen) navigation.dispatch(StackActions.push('Document', { documentId }));
  });
  useEffect(
    () =>
      notificationScheduler.subscribeToTaps(({ documentId }) => {
        if (documentId !== null) openDocument(documentId);
      }),
    [notificationScheduler],
  );
}

/** Keeps the OS's notifications current and opens a tapped one. Mount it after the navigator. */
export function NotificationCoordinator(): null {
  usePermissionPrompt();
  useNotificationReconciler();
  useNotificationTaps();
  return null;
}
