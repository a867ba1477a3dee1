import type { ReactNode } from 'react';

import { BackButton, NavigationBar } from '../../ui/navigation-bar';
import { Screen, ScrollContent } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';
import { useBackHandler } from '../../ui/use-back-handler';
import { RouteBackButton } from '../route-back-button';

export interface BackupHeading {
  readonly title: string;
  readonly subtitle: string;
  /** Replaces popping the route, for the header's back button and for Android's. */
  readonly onBack?: () => void;
}

interface BackupLayoutProps {
  readonly heading: BackupHeading;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** The frame of every backup and restore step. */
export function BackupLayout({ heading, footer, children }: BackupLayoutProps): ReactNode {
  const { title, subtitle, onBack } = heading;
  useBackHandler(onBack !== undefined, () => onBack?.());
  const backButton = onBack === undefined ? <RouteBackButton /> : <BackButton onPress={onBack} />;
  return (
    <Screen header={<NavigationBar leading={backButton} />} footer={footer}>
      <ScrollContent>
        <ScreenTitle title={title} subtitle={subtitle} />
        {children}
      </ScrollContent>
    </Screen>
  );
}
