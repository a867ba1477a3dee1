import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import type { IconName } from '../../ui/icon';
import { IconCircle } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { TextButton, type Action } from '../../ui/text-button';
import { spacing, type Tone } from '../../ui/theme';

export interface StatusContent {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly title: string;
  readonly message: string;
}

interface StatusCardProps extends StatusContent {
  readonly action?: Action;
  /** A button or a progress bar below the status. */
  readonly children?: ReactNode;
}

export function StatusCard({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: StatusCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.row}>
        <IconCircle icon={icon} tone={tone} size={40} />
        <View style={styles.texts}>
          <Text variant="sheetTitle" aria-live="polite">
            {title}
          </Text>
          <Text variant="paragraph" color="secondary">
            {message}
          </Text>
        </View>
        {action !== undefined && <TextButton {...action} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
});
