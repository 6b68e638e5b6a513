import { splitByMatches, trimToFirstMatch } from '../../domain/search/textSegments';
import { Text, type TextProps } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';

interface HighlightedTextProps extends TextProps {
  text: string;
  /** Normalized search words. Without them the text is plain. */
  words?: readonly string[];
  /** Shown before the text, and never highlighted. */
  prefix?: string;
  /** Drops all but this many characters before the first match, so that `numberOfLines` cannot hide it. */
  leadLength?: number;
}

export function HighlightedText({
  text,
  words,
  prefix,
  leadLength = Infinity,
  ...textProps
}: HighlightedTextProps) {
  const styles = useStyles();
  if (!words) return <Text {...textProps}>{text}</Text>;
  const { variant, isStruckThrough } = textProps;
  const segments = trimToFirstMatch(splitByMatches(text, words), leadLength);
  return (
    <Text {...textProps}>
      {prefix}
      {segments.map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} variant={variant} isStruckThrough={isStruckThrough} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { backgroundColor: colors.warningMuted, color: colors.warning, borderRadius: 3 },
}));
