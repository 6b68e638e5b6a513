import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { useScreenHeader } from '../../components/useScreenHeader';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import {
  createTextSettingSchema,
  TEXT_SETTING_LIMITS,
  type TextSettingName,
} from '../../domain/settings/settings';
import { useLocalization } from '../../i18n/useLocalization';
import { useSaveTextSetting } from '../../queries/settings';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { HeaderButton } from '../../ui/HeaderButton';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Section } from '../../ui/Section';

interface TextSettingFormProps {
  name: TextSettingName;
  savedValue: string;
}

export function TextSettingForm({ name, savedValue }: TextSettingFormProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const saveSetting = useSaveTextSetting();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { value: savedValue },
    resolver: zodResolver(createTextSettingSchema(t, name)),
  });
  const { allowLeaving } = useUnsavedChangesGuard({ hasUnsavedChanges: formState.isDirty });

  function closeScreen() {
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit(({ value }) =>
    saveSetting.mutate({ name, value }, { onSuccess: closeScreen }),
  );

  useScreenHeader({
    title: t(`settings.${name}.title`),
    right: (
      <HeaderButton
        label={t('common.save')}
        isPrimary
        isDisabled={saveSetting.isPending}
        onPress={submitForm}
      />
    ),
  });

  return (
    <ScrollScreen>
      <SaveErrorNotice error={saveSetting.error} />
      <Section footer={t(`settings.${name}.description`)}>
        <Card>
          <FormTextField
            control={control}
            name="value"
            label={t(`settings.${name}.label`)}
            placeholder={t('common.optional')}
            limit={TEXT_SETTING_LIMITS[name]}
            autoFocus
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={() => submitForm()}
          />
        </Card>
      </Section>
    </ScrollScreen>
  );
}
