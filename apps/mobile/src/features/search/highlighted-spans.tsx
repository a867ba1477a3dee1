import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';

import type { HighlightedText } from '../../core/search/snippet';
import { createStylesHook } from '../../ui/create-styles-hook';
import { fontFamilies } from '../../ui/theme';

/** The content of a `Text`, with each matching range highlighted. */
export function HighlightedSpans({ text, ranges }: HighlightedText): ReactNode {
  const styles = useStyles();
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text testID="search-match" style={styles.match}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  match: {
    fontFamily: fontFamilies.semibold,
    color: colors.primary,
    backgroundColor: colors.highlight,
    borderRadius: 3,
  },
}));
