import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { QueryContent } from '../../components/QueryContent';
import { RecordContent } from '../../components/RecordContent';
import { SearchField } from '../../components/SearchField';
import { useErrorDialog } from '../../components/useDialogs';
import { useScreenHeader } from '../../components/useScreenHeader';
import type { RegisterRecord } from '../../domain/records/record';
import { parseSearchWords } from '../../domain/search/searchQuery';
import { useLocalization } from '../../i18n/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { useRecordPages } from '../../queries/recordLists';
import { useLinkRecords } from '../../queries/records';
import { FixedArea } from '../../ui/fontScale';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { screenContent, spacing } from '../../ui/tokens';
import { CandidateList } from './CandidateList';

function LinkPicker({ record }: { record: RegisterRecord }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const showError = useErrorDialog();
  const showToast = useToast();
  const [words, setWords] = useState<string[]>([]);
  const candidateQuery = useRecordPages({
    direction: record.direction === 'in' ? 'out' : 'in',
    search: words.length > 0 ? { words, isExtended: false } : undefined,
  });
  const linking = useLinkRecords();

  function linkCandidate({ id: otherRecordId, registerNo }: RegisterRecord) {
    function leaveAfterLinking() {
      navigation.goBack();
      showToast(t('detail.links.linked', { registerNo }));
    }
    linking.mutate(
      { recordId: record.id, otherRecordId },
      { onSuccess: leaveAfterLinking, onError: (error) => showError(error) },
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.screen}>
      <FixedArea>
        <View style={styles.controls}>
          <Text variant="detail" color="textSecondary" numberOfLines={3}>
            {t(`detail.links.instruction.${record.direction}`, { title: record.title })}
          </Text>
          <SearchField onSearch={(query) => setWords(parseSearchWords(query))} />
        </View>
      </FixedArea>
      <QueryContent query={candidateQuery}>
        {({ records, filter }) => (
          <CandidateList
            candidates={records}
            filter={filter}
            onEndReached={candidateQuery.loadNextPage}
            onSelect={linkCandidate}
          />
        )}
      </QueryContent>
    </KeyboardAvoidingView>
  );
}

export function LinkRecordScreen({ route }: ScreenProps<'LinkRecord'>) {
  const { t } = useLocalization();
  useScreenHeader({ title: t('detail.links.screenTitle') });
  return (
    <RecordContent recordId={route.params.recordId}>
      {(record) => <LinkPicker record={record} />}
    </RecordContent>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { ...screenContent, gap: spacing.md, paddingBottom: spacing.sm },
});
