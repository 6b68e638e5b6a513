import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getYear } from '../../domain/dates/calendarDates';
import { describeSequenceCategory } from '../../domain/numbering/describeSequence';
import type { NextNumber } from '../../domain/numbering/nextNumbers';
import { ALL_YEARS, getSequenceKey, type Sequence } from '../../domain/numbering/sequences';
import type { Translate } from '../../i18n/localization';
import { useLocalization } from '../../i18n/useLocalization';
import { useCategories } from '../../queries/categories';
import { useNextNumbers } from '../../queries/numbering';
import { useToday } from '../../queries/useToday';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { spacing } from '../../ui/tokens';
import { QueryContent } from '../QueryContent';
import { NextNumberRow } from './NextNumberRow';
import { NextNumberSheet } from './NextNumberSheet';

function getGroupTitle(t: Translate, { direction, sequenceYear }: Sequence): string {
  if (sequenceYear === ALL_YEARS) return t(`common.directions.${direction}`);
  return t(`numbering.nextNumbers.groupTitle.${direction}`, { year: sequenceYear });
}

function groupByTitle(t: Translate, nextNumbers: NextNumber[]): [string, NextNumber[]][] {
  const groups = new Map<string, NextNumber[]>();
  for (const nextNumber of nextNumbers) {
    const title = getGroupTitle(t, nextNumber.sequence);
    groups.set(title, [...(groups.get(title) ?? []), nextNumber]);
  }
  return [...groups];
}

/** The next number of each sequence, which a tap changes. It needs no navigator and does not scroll. */
export function NextNumberList() {
  const { t } = useLocalization();
  const currentYear = getYear(useToday());
  const nextNumbersQuery = useNextNumbers();
  const categories = useCategories().data ?? [];
  const [showsEarlierYears, setShowsEarlierYears] = useState(false);
  const [editedNumber, setEditedNumber] = useState<NextNumber | null>(null);

  function isEarlierYear({ sequence }: NextNumber) {
    return sequence.sequenceYear !== ALL_YEARS && sequence.sequenceYear < currentYear;
  }

  function renderGroups(nextNumbers: NextNumber[]) {
    return groupByTitle(t, nextNumbers).map(([title, group]) => (
      <Section key={title} title={title}>
        <Card>
          {group.map((nextNumber) => (
            <NextNumberRow
              key={getSequenceKey(nextNumber.sequence)}
              registerNo={nextNumber.registerNo}
              groupTitle={title}
              categoryLabel={describeSequenceCategory(t, nextNumber.sequence, categories)}
              onPress={() => setEditedNumber(nextNumber)}
            />
          ))}
        </Card>
      </Section>
    ));
  }

  return (
    <QueryContent query={nextNumbersQuery} keepsStaleData={editedNumber !== null}>
      {(nextNumbers) => (
        <View style={styles.list}>
          {renderGroups(nextNumbers.filter((nextNumber) => !isEarlierYear(nextNumber)))}
          {showsEarlierYears && renderGroups(nextNumbers.filter(isEarlierYear))}
          {!showsEarlierYears && nextNumbers.some(isEarlierYear) && (
            <Button
              label={t('numbering.nextNumbers.showEarlierYears')}
              variant="plain"
              onPress={() => setShowsEarlierYears(true)}
            />
          )}
          {editedNumber && (
            <NextNumberSheet nextNumber={editedNumber} onClosed={() => setEditedNumber(null)} />
          )}
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.lg } });
