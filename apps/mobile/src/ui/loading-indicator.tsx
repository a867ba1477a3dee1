import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durationsMs, spacing, useColors } from './theme';

/** Most reads finish within this delay, so the spinner does not flash. */
const APPEARANCE_DELAY_MS = 200;

export function LoadingIndicator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Animated.View
      entering={FadeIn.delay(APPEARANCE_DELAY_MS).duration(durationsMs.stateChange)}
      style={styles.container}
    >
      <ActivityIndicator aria-label={t('loading')} color={useColors().secondary} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.xxl } });
