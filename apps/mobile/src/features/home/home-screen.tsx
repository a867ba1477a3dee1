import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent hasFloatingBar>
        <ScreenTitle isTopLevel title={t('tabs.Home')} />
      </ScrollContent>
    </Screen>
  );
}
