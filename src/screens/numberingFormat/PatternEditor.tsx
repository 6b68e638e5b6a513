import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { insertToken, PATTERN_TOKENS, type PatternToken } from '../../domain/numbering/pattern';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { Pill, PillGroup } from '../../ui/Pill';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/tokens';
import type { FormatEditorProps } from './formatEditorProps';

export function PatternEditor({ format, error, onChange }: FormatEditorProps & { error?: string }) {
  const { t } = useLocalization();
  /** Null while the field has no focus. A token is then appended. */
  const caretIndex = useRef<number | null>(null);

  function moveCaret(index: number) {
    if (caretIndex.current !== null) caretIndex.current = index;
  }

  function addToken(token: PatternToken) {
    const index = caretIndex.current ?? format.pattern.length;
    const insertion = insertToken(format.pattern, { token, separator: format.separator, index });
    moveCaret(insertion.caretIndex);
    onChange({ pattern: insertion.pattern });
  }

  return (
    <Section footer={t('numbering.format.patternHint')}>
      <Card>
        <TextField
          label={t('numbering.format.pattern')}
          value={format.pattern}
          error={error}
          variant="number"
          // A long pattern wraps, but holds no line break.
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={(text) => onChange({ pattern: text.replace(/[\r\n]/g, '') })}
          onFocus={() => (caretIndex.current ??= format.pattern.length)}
          onBlur={() => (caretIndex.current = null)}
          onSelectionChange={(event) => moveCaret(event.nativeEvent.selection.end)}
        />
        <View style={styles.tokens}>
          <PillGroup>
            {PATTERN_TOKENS.map((token) => {
              const name = t(`numbering.format.tokens.${token}`);
              return (
                <Pill
                  key={token}
                  label={name}
                  spokenLabel={t('numbering.format.insertToken', { name })}
                  icon={Plus}
                  onPress={() => addToken(token)}
                />
              );
            })}
          </PillGroup>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ tokens: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm } });
