import {
  useNavigation,
  useNavigationState,
  useRoute,
  getFocusedRouteNameFromRoute,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabRoutes } from '../state/routes/routes';
import { BackButton } from '../ui/navigation-bar';

/** Pops the current screen. It names the destination if that is a tab. */
export function RouteBackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const previousRoute = useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) - 1],
  );
  const tabName =
    previousRoute?.name === 'Tabs'
      ? ((getFocusedRouteNameFromRoute(previousRoute) ?? 'Home') as keyof TabRoutes)
      : null;
  return (
    <BackButton
      label={tabName === null ? undefined : t(`tabs.${tabName}`)}
      onPress={() => navigation.goBack()}
    />
  );
}
