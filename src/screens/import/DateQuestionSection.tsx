import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';

import type { DateQuestion } from '../../domain/importing/analyzeDates';
import type { DateOrder } from '../../domain/importing/parseDateText';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { OptionRow } from '../../ui/OptionRow';
import { Section } from '../../ui/Section';

interface DateQuestionSectionProps {
  question: DateQuestion;
  answer: DateOrder | undefined;
  onAnswer: (order: DateOrder) => void;
}

export function DateQuestionSection({ question, answer, onAnswer }: DateQuestionSectionProps) {
  const { t, formatDate } = useLocalization();
  return (
    <Section title={t('importing.questions.dateTitle', { label: question.column.label })}>
      <Card>
        {question.choices.map(({ order, exampleText, exampleDate }) => (
          <OptionRow
            key={order}
            leading={order === answer ? <Icon glyph={CircleDot} color="accent" /> : <Icon glyph={Circle} />}
            title={t('importing.questions.dateChoice', { text: exampleText, date: formatDate(exampleDate) })}
            subtitle={t(`importing.questions.dateOrders.${order}`)}
            isSelected={order === answer}
            onPress={() => onAnswer(order)}
          />
        ))}
      </Card>
    </Section>
  );
}
