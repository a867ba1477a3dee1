import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RouteBackButton } from '../../components/route-back-button';
import { NavigationBar } from '../../ui/navigation-bar';
import { Screen, ScrollContent } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { ReplaceVaultOptions } from './replace-vault-options';

export function ForgotPinScreen(): ReactNode {
  const { t } = useTranslation('lock');
  return (
    <Screen header={<NavigationBar leading={<RouteBackButton />} />}>
      <ScrollContent>
        <ScreenTitle
          title={t('forgotPin.title')}
          subtitle={
            <Text color="body" style={styles.subtitle}>
              {t('forgotPin.message')}
            </Text>
          }
        />
        <ReplaceVaultOptions />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  subtitle: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
