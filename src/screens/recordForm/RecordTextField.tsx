import { createContext, use, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SuggestionChips } from '../../components/suggestions/SuggestionChips';
import { RECORD_LIMITS } from '../../domain/records/record';
import type { SuggestionField } from '../../domain/suggestions/listSuggestions';
import { useLocalization } from '../../i18n/useLocalization';
import { FormTextField } from '../../ui/FormTextField';
import type { TextFieldProps } from '../../ui/TextField';
import type { RecordFormControl } from './recordFormControl';

type TextFieldName = SuggestionField | 'title' | 'externalDocNo' | 'notes';

interface ActiveField {
  /** The field last focused. It keeps its suggestions without focus, so that a screen reader can reach them. */
  name: TextFieldName | null;
  setName: (name: TextFieldName) => void;
}

const ActiveFieldContext = createContext<ActiveField>({ name: null, setName: () => {} });

export function ActiveFieldProvider({ children }: { children: ReactNode }) {
  const [name, setName] = useState<TextFieldName | null>(null);
  return <ActiveFieldContext value={{ name, setName }}>{children}</ActiveFieldContext>;
}

interface RecordTextFieldProps<Name = TextFieldName> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'error' | 'limit'
> {
  form: RecordFormControl;
  name: Name;
  /** Where the return key goes. Without it, the key starts a new line. */
  nextField?: TextFieldName;
}

export function RecordTextField({ form, name, nextField, ...fieldProps }: RecordTextFieldProps) {
  const { t } = useLocalization();
  const activeField = use(ActiveFieldContext);
  const returnKeyProps = nextField && {
    returnKeyType: 'next' as const,
    submitBehavior: 'submit' as const,
    onSubmitEditing: () => form.setFocus(nextField),
  };
  return (
    <FormTextField
      control={form.control}
      name={name}
      limit={RECORD_LIMITS[name]}
      placeholder={t('common.optional')}
      onFocus={() => activeField.setName(name)}
      {...returnKeyProps}
      {...fieldProps}
    />
  );
}

function FieldSuggestions({ form, name }: { form: RecordFormControl; name: SuggestionField }) {
  const text = useWatch({ control: form.control, name });
  const selectValue = (value: string) => form.setValue(name, value, { shouldValidate: true });
  return <SuggestionChips field={name} text={text} onSelect={selectValue} />;
}

/** A field for a name or a location, with values from earlier records under it. */
export function SuggestedTextField(props: RecordTextFieldProps<SuggestionField>) {
  const isActive = use(ActiveFieldContext).name === props.name;
  return (
    <RecordTextField autoCapitalize="words" autoCorrect={false} {...props}>
      {isActive && <FieldSuggestions form={props.form} name={props.name} />}
    </RecordTextField>
  );
}
