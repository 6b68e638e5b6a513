import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '../domain/search/searchQuery';
import { useLocalization } from '../i18n/useLocalization';
import { useMaxFontScale } from '../ui/fontScale';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { createThemedStyles, useColors } from '../ui/theme';
import { radius, ROW_INSET, spacing, typography } from '../ui/tokens';

const DEBOUNCE_MS = 250;

/** Holds the typed text itself, so a keystroke renders nothing else. `onSearch` runs when typing pauses. */
export function SearchField({ onSearch }: { onSearch: (query: string) => void }) {
  const { t } = useLocalization();
  const styles = useStyles();
  const colors = useColors();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  function searchNow(query: string) {
    clearTimeout(debounceTimer.current);
    setText(query);
    onSearch(query);
  }

  function searchAfterPause(query: string) {
    clearTimeout(debounceTimer.current);
    setText(query);
    debounceTimer.current = setTimeout(() => onSearch(query), DEBOUNCE_MS);
  }

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon glyph={Search} color="textTertiary" />
      <TextInput
        role="searchbox"
        aria-label={t('search.fieldLabel')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={useMaxFontScale('body')}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={searchAfterPause}
        onSubmitEditing={() => searchNow(text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          label={t('search.clear')}
          icon={CircleX}
          color="textTertiary"
          onPress={() => searchNow('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: ROW_INSET,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    // No line height: iOS misplaces the text of a single-line input that has one.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
}));
