import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccessRoutes } from './access-routes';
import type { BackupRoutes } from './backup-routes';
import type { DetailsRoutes } from './details-routes';
import type { ExportRoutes } from './export-routes';
import type { LibraryRoutes } from './library-routes';
import type { ReminderRoutes } from './reminder-routes';
import type { ScanRoutes } from './scan-routes';

export type TabRoutes = {
  Home: undefined;
  Library: undefined;
  Search: undefined;
  Settings: undefined;
};

/** Route parameters hold ids and indexes only, because navigation state survives a lock. */
export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccessRoutes &
  BackupRoutes &
  DetailsRoutes &
  ExportRoutes &
  LibraryRoutes &
  ReminderRoutes &
  ScanRoutes;

export type ScreenProps<RouteName extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
