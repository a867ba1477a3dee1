import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../state/routes/routes';
import { AppMark } from '../../ui/app-mark';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

const FEATURES = [
  { name: 'scan', icon: 'scan-outline' },
  { name: 'lock', icon: 'lock-closed-outline' },
  { name: 'search', icon: 'search-outline' },
  { name: 'reminders', icon: 'notifications-outline' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation('lock');
  return (
    <Screen
      footer={
        <>
          <Button label={t('welcome.start')} onPress={() => navigation.navigate('Setup')} />
          <Button
            variant="plain"
            label={t('restore.title')}
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <ScrollContent style={styles.content}>
        <AppMark size={72} />
        <View style={styles.texts}>
          <Text role="heading" variant="screenTitle" style={styles.title}>
            {t('welcome.title')}
          </Text>
          <Text color="body">{t('welcome.message')}</Text>
        </View>
        <ListCard dividerInset="icon">
          {FEATURES.map(({ name, icon }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} />}
              title={t(`welcome.features.${name}.title`)}
              titleVariant="button"
              subtitle={t(`welcome.features.${name}.message`)}
              style={styles.feature}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.xl, paddingTop: spacing.xxl },
  texts: { gap: spacing.sm },
  title: { maxWidth: 300 },
  feature: { paddingVertical: spacing.md },
});
