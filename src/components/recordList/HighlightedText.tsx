import { splitByMatches, shortenContext } from '../../domain/search/textSegments';
import { Text, type TextProps } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';

interface HighlightedTextProps extends TextProps {
  text: string;
  /** Normalized search words. Without them the text is plain. */
  words?: readonly string[];
  /** Shown before the text, and never highlighted. */
  prefix?: string;
  /** Keeps only this many characters on each side of a match. */
  contextLength?: number;
}

export function HighlightedText({ text, words, prefix, contextLength, ...textProps }: HighlightedTextProps) {
  const styles = useStyles();
  if (!words) return <Text {...textProps}>{text}</Text>;
  const { variant, isStruckThrough } = textProps;
  const allSegments = splitByMatches(text, words);
  const segments = contextLength ? shortenContext(allSegments, contextLength) : allSegments;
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
