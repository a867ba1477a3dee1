import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useBottomInset } from '../../ui/use-insets';

const MODE_SWITCH_WIDTH = 220;

interface CaptureFooterProps {
  readonly caption: string;
  readonly children: ReactNode;
}

export function CaptureFooter({ caption, children }: CaptureFooterProps): ReactNode {
  return (
    <View style={[styles.footer, { paddingBottom: useBottomInset() }]}>
      {children}
      <Text variant="secondary" color="secondary" align="center">
        {caption}
      </Text>
    </View>
  );
}

interface ModeSwitchProps {
  readonly isCardMode: boolean;
  readonly onChange: (isCardMode: boolean) => void;
}

export function ModeSwitch({ isCardMode, onChange }: ModeSwitchProps): ReactNode {
  const { t } = useTranslation('capture');
  const options = [
    { value: false, label: t('mode.document') },
    { value: true, label: t('mode.idCard') },
  ];
  return (
    <View style={{ width: MODE_SWITCH_WIDTH * useWindowDimensions().fontScale, maxWidth: '100%' }}>
      <SegmentedControl
        label={t('mode.label')}
        options={options}
        value={isCardMode}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
