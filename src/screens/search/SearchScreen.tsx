import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { RecordList } from '../../components/recordList/RecordList';
import { SearchField } from '../../components/SearchField';
import type { Direction } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { useRecordPages } from '../../queries/recordLists';
import { useToday } from '../../queries/useToday';
import { Pill, PillGroup } from '../../ui/Pill';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TabScreen } from '../../ui/TabScreen';
import { EmptySearch } from './EmptySearch';
import { toSearchFilter } from './searchFilter';
import { SearchListHeader } from './SearchListHeader';

export function SearchScreen() {
  const { t } = useLocalization();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [direction, setDirection] = useState<Direction>();
  const [isExtended, setIsExtended] = useState(false);
  // On a small phone, the keyboard and the controls leave little room for results.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const list = useRecordPages(toSearchFilter({ query, direction, isExtended }));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TabScreen
        title={t('common.tabs.search')}
        isTitleHidden={isKeyboardVisible}
        controls={
          <>
            <SearchField onSearch={setQuery} />
            <SegmentedControl
              label={t('search.scope')}
              options={[
                { value: undefined, label: t('common.all.records') },
                { value: 'in', label: t('common.directions.in') },
                { value: 'out', label: t('common.directions.out') },
              ]}
              value={direction}
              onChange={setDirection}
            />
            <PillGroup>
              <Pill
                label={t('search.includeExtended')}
                icon={isExtended ? Check : Plus}
                isSelected={isExtended}
                onPress={() => setIsExtended(!isExtended)}
              />
            </PillGroup>
          </>
        }
      >
        <RecordList
          query={list}
          today={today}
          dateStyle="full"
          header={<SearchListHeader query={list} />}
          renderEmptyState={(filter) => (
            <EmptySearch
              query={query}
              filter={filter}
              onSearchAll={() => setDirection(undefined)}
              onSearchExtended={() => setIsExtended(true)}
            />
          )}
        />
      </TabScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
