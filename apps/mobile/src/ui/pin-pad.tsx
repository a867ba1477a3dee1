import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from './create-styles-hook';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import type { Action } from './text-button';
import { fontFamilies, radii, spacing } from './theme';
import { Touchable } from './touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

/** The largest scale at which a digit fits in a compact key. */
const MAX_DIGIT_FONT_SCALE = 1.75;

export interface IconKey extends Action {
  readonly icon: IconName;
}

interface PinPadProps {
  readonly onDigit: (digit: string) => void;
  readonly onDelete: () => void;
  /** The key to the left of 0. */
  readonly accessoryKey?: IconKey;
  readonly isDisabled: boolean;
  readonly isCompact: boolean;
}

export function PinPad({
  onDigit,
  onDelete,
  accessoryKey,
  isDisabled,
  isCompact,
}: PinPadProps): ReactNode {
  const { t } = useTranslation('lock');
  const styles = useStyles();
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <Text maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  function renderIconKey({ icon, label, onPress }: IconKey): ReactNode {
    return (
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={keyStyle}
      >
        <Icon name={icon} size={28} />
      </Touchable>
    );
  }

  return (
    <View style={isCompact ? styles.compactPad : styles.pad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {accessoryKey === undefined ? <View style={keyStyle} /> : renderIconKey(accessoryKey)}
        {renderDigitKey('0')}
        {renderIconKey({ icon: 'backspace-outline', label: t('pad.delete'), onPress: onDelete })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pad: { gap: spacing.lg },
  compactPad: { gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'center', gap: 26 },
  key: {
    width: 76,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  compactKey: { width: 64, minHeight: 64 },
  digitKey: { backgroundColor: colors.card },
  digit: { fontFamily: fontFamilies.regular, fontSize: 30, lineHeight: 36 },
}));
