import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { addTestDocument } from '../../test/test-documents';
import { createTestPlatform } from '../../test/test-platform';
import { createTestVault } from '../../test/test-vault';
import { AppProviders } from '../components/app-providers';
import { saveReminder } from '../core/reminders/reminder-repository';
import { VaultProvider } from '../state/vault-context';
import { NotificationCoordinator } from './notification-coordinator';
import { Stack } from './stack';

const navigationRef = createNavigationContainerRef();
const EmptyScreen = () => null;

let platform;
let scheduler;
let vault;

beforeEach(async () => {
  platform = await createTestPlatform();
  scheduler = platform.notificationScheduler;
  vault = await createTestVault(platform);
});

/** Mounts the coordinator, as an unlock does. */
function renderCoordinator() {
  return renderAsync(
    <AppProviders platform={platform}>
      <VaultProvider vault={vault}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={EmptyScreen} />
            <Stack.Screen name="Document" component={EmptyScreen} />
          </Stack.Navigator>
          <NotificationCoordinator />
        </NavigationContainer>
      </VaultProvider>
    </AppProviders>,
  );
}

async function addReminder() {
  const documentId = await addTestDocument(vault, { pageTexts: [] });
  await saveReminder(vault, { documentId, kind: 'other', targetDate: '2027-04-10', leadDays: [7] });
}

function tapNotification(documentId) {
  return act(async () => scheduler.tapNotification({ id: 'notification', documentId }));
}

function listRouteParams() {
  return navigationRef.getRootState().routes.flatMap(({ params }) => params ?? []);
}

describe('a tap', () => {
  test('opens the document after the unlock if the vault was locked', async () => {
    await tapNotification('passport');

    await renderCoordinator();

    expect(listRouteParams()).toEqual([{ documentId: 'passport' }]);
  });

  test('opens the document above another one', async () => {
    await renderCoordinator();
    await tapNotification('lease');

    await tapNotification('passport');

    expect(listRouteParams()).toEqual([{ documentId: 'lease' }, { documentId: 'passport' }]);
  });

  test('does not open the current document a second time', async () => {
    await renderCoordinator();
    await tapNotification('passport');

    await tapNotification('passport');

    expect(listRouteParams()).toEqual([{ documentId: 'passport' }]);
  });
});

describe('the permission', () => {
  test.each(['undetermined', 'denied'])(
    'is requested with the first reminder if it is %s',
    async (status) => {
      scheduler.permission.status = status;
      await renderCoordinator();

      await act(addReminder);

      await waitFor(() => expect(scheduler.pendingNotifications.size).toBe(1));
    },
  );

  test('is not requested at the next unlock after a refusal', async () => {
    scheduler.permission.promptResult = 'denied';
    const requestAccess = jest.spyOn(scheduler.permission, 'requestAccess');
    await addReminder();
    await renderCoordinator();
    await waitFor(() => expect(scheduler.permission.status).toBe('denied'));
    await screen.unmountAsync();

    await renderCoordinator();

    await expect(
      waitFor(() => expect(requestAccess).toHaveBeenCalledTimes(2), { timeout: 300 }),
    ).rejects.toThrow('toHaveBeenCalledTimes');
  });

  test('schedules the notifications when it is granted in the system settings', async () => {
    scheduler.permission.status = 'blocked';
    await addReminder();
    await renderCoordinator();

    scheduler.permission.status = 'granted';
    await act(async () => platform.appLifecycle.setState('active'));

    await waitFor(() => expect(scheduler.pendingNotifications.size).toBe(1));
  });
});
