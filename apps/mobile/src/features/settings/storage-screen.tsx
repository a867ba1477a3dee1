import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary } from '../../components/query-boundary';
import { RouteBackButton } from '../../components/route-back-button';
import type { StorageUsage } from '../../core/vault/storage-usage';
import { formatByteCount } from '../../locales/format-byte-count';
import type { ScreenProps } from '../../state/routes/routes';
import { Card, ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { NavigationBar } from '../../ui/navigation-bar';
import { Screen, ScrollContent } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';
import { LabeledGroup } from '../../ui/section';
import { Text } from '../../ui/text';
import { radii, useColors } from '../../ui/theme';
import { useStorageUsage } from './use-storage-usage';

const CATEGORIES = [
  { name: 'document', color: 'brandFill' },
  { name: 'database', color: 'controlOutline' },
  { name: 'trash', color: 'warning' },
] as const;

function UsageSummary({ usage }: { readonly usage: StorageUsage }): ReactNode {
  const { t } = useTranslation('settings');
  const colors = useColors();
  return (
    <Card>
      <View>
        <Text variant="itemTitle">
          {t('storage.used', { size: formatByteCount(usage.totalByteCount) })}
        </Text>
        <Text variant="paragraph" color="secondary">
          {t('storage.free', { size: formatByteCount(usage.freeByteCount) })}
        </Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {CATEGORIES.filter(({ name }) => usage[`${name}ByteCount`] > 0).map(({ name, color }) => (
          <View
            key={name}
            style={[
              styles.segment,
              { flexGrow: usage[`${name}ByteCount`], backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

export function StorageScreen({ navigation }: ScreenProps<'Storage'>): ReactNode {
  const { t } = useTranslation('settings');
  const colors = useColors();
  return (
    <Screen header={<NavigationBar leading={<RouteBackButton />} />}>
      <ScrollContent>
        <ScreenTitle title={t('storage.title')} />
        <QueryBoundary query={useStorageUsage()}>
          {(usage) => (
            <>
              <UsageSummary usage={usage} />
              <LabeledGroup footnote={t('storage.footnote')}>
                <ListCard>
                  {CATEGORIES.map(({ name, color }) => (
                    <ListRow
                      key={name}
                      leading={<View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
                      title={t(`storage.categories.${name}`)}
                      value={formatByteCount(usage[`${name}ByteCount`])}
                    />
                  ))}
                </ListCard>
              </LabeledGroup>
              {usage.trashByteCount > 0 && (
                <ListCard>
                  <ListRow
                    title={t('storage.reviewTrash')}
                    subtitle={t('storage.trashHint', {
                      size: formatByteCount(usage.trashByteCount),
                    })}
                    hasChevron
                    onPress={() => navigation.navigate('Trash')}
                  />
                </ListCard>
              )}
            </>
          )}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { flexBasis: 4 },
  swatch: { width: 12, height: 12, marginLeft: 2, borderRadius: radii.pill },
});
