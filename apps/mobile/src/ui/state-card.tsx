import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Card } from './card';
import type { IconName } from './icon';
import { IconCircle } from './icon-tile';
import { Text } from './text';
import type { Action } from './text-button';
import { spacing, type Tone } from './theme';

interface StateCardProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string;
  readonly tone?: Tone;
  readonly action?: Action & { readonly icon?: IconName };
}

/** An empty or error state. */
export function StateCard({ icon, title, message, tone, action }: StateCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="stateTitle" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="paragraph" color="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action !== undefined && <Button {...action} variant="outlined" size="compact" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 28, paddingHorizontal: spacing.xl },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
