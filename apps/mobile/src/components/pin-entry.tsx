import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMark } from '../ui/app-mark';
import { BackButton } from '../ui/navigation-bar';
import { PinDots } from '../ui/pin-dots';
import { PinPad, type IconKey } from '../ui/pin-pad';
import { Screen, ScrollContent } from '../ui/screen';
import { Text } from '../ui/text';
import { sizes, spacing, typography } from '../ui/theme';
import { useBackHandler } from '../ui/use-back-handler';

/** Below this safe area height the mark is hidden and the keys are smaller. */
const MIN_REGULAR_HEIGHT = 690;

export interface PinMessage {
  readonly text: string;
  readonly isError?: boolean;
  /** What a screen reader announces for an error whose `text` keeps changing. */
  readonly announcement?: string;
}

interface PinEntryProps {
  readonly title: string;
  readonly message: PinMessage;
  readonly pin: string;
  readonly dotCount: number;
  readonly onChange: (pin: string) => void;
  readonly onBack?: () => void;
  readonly accessoryKey?: IconKey;
  readonly isDisabled: boolean;
  readonly footer?: ReactNode;
}

/** The full-screen layout of every PIN step. */
export function PinEntry({
  title,
  message,
  pin,
  dotCount,
  onChange,
  onBack,
  accessoryKey,
  isDisabled,
  footer,
}: PinEntryProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isCompact = useSafeAreaFrame().height - top - bottom < MIN_REGULAR_HEIGHT;
  const announcement = message.isError ? (message.announcement ?? message.text) : title;

  useBackHandler(useIsFocused() && onBack !== undefined, () => onBack?.());
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Screen footer={<View style={styles.footer}>{footer}</View>}>
      <ScrollContent style={[styles.content, !isCompact && styles.regularContent]}>
        {onBack !== undefined && (
          <View style={styles.backButton}>
            <BackButton onPress={onBack} />
          </View>
        )}
        <View style={styles.prompt}>
          {!isCompact && <AppMark size={56} />}
          <Text
            role="heading"
            variant="itemTitle"
            align="center"
            style={[styles.title, isCompact ? styles.compactTitle : styles.regularTitle]}
          >
            {title}
          </Text>
          <Text
            variant="paragraph"
            color={message.isError ? 'danger' : 'secondary'}
            align="center"
            style={styles.message}
          >
            {message.text}
          </Text>
          <PinDots dotCount={dotCount} filledCount={pin.length} isRejected={message.isError} />
        </View>
        <PinPad
          onDigit={(digit) => onChange(pin + digit)}
          onDelete={() => onChange(pin.slice(0, -1))}
          accessoryKey={accessoryKey}
          isDisabled={isDisabled}
          isCompact={isCompact}
        />
      </ScrollContent>
    </Screen>
  );
}

// The message and the footer reserve their height, so that the keys do not move between steps.
const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingTop: spacing.md + (sizes.touchTarget - typography.itemTitle.lineHeight) / 2,
    paddingBottom: spacing.sm,
  },
  regularContent: { justifyContent: 'center', gap: spacing.xxl },
  backButton: { position: 'absolute', top: spacing.md, left: spacing.lg, zIndex: 1 },
  prompt: { alignItems: 'center', gap: 6 },
  title: { marginHorizontal: sizes.touchTarget },
  compactTitle: { marginBottom: spacing.sm },
  regularTitle: { marginTop: spacing.md },
  message: {
    marginBottom: spacing.sm,
    maxWidth: 330,
    minHeight: 2 * typography.paragraph.lineHeight,
  },
  footer: { minHeight: 54 },
});
