import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { useDiscardConfirmation } from '../../components/useDialogs';
import { isCodeTakenError, type Category } from '../../domain/categories/categories';
import {
  CATEGORY_LIMITS,
  createCategorySchema,
  type CategoryInput,
} from '../../domain/categories/categorySchema';
import { describeError } from '../../domain/errors/domainError';
import type { MessageKey } from '../../i18n/localization';
import { useLocalization } from '../../i18n/useLocalization';
import { useCreateCategory, useUpdateCategory } from '../../queries/categories';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { Sheet } from '../../ui/Sheet';
import { SheetFormButtons } from '../../ui/SheetFormButtons';
import { useToast } from '../../ui/Toast';
import { ActiveSwitch } from './ActiveSwitch';

interface CategorySheetProps {
  /** Null adds a category. */
  category: Category | null;
  canDeactivate: boolean;
  onClosed: () => void;
}

/** Opens when it mounts. Unmount it in `onClosed`. */
export function CategorySheet({ category, canDeactivate, onClosed }: CategorySheetProps) {
  const { t } = useLocalization();
  const showToast = useToast();
  const confirmDiscard = useDiscardConfirmation();
  const createCategory = useCreateCategory();
  const updateCategory = useUpdateCategory();
  const [isOpen, setIsOpen] = useState(true);
  const wasActive = category?.isActive !== 0;
  const [isActive, setIsActive] = useState(wasActive);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { code: category?.code ?? '', name: category?.name ?? '' },
    resolver: zodResolver(createCategorySchema(t)),
  });
  const hasUnsavedChanges = formState.isDirty || isActive !== wasActive;
  const { error, isPending, isSuccess } = category ? updateCategory : createCategory;

  function finishSave(messageKey: MessageKey, code: string) {
    setIsOpen(false);
    showToast(t(messageKey, { code }));
  }

  function showCodeError(saveError: Error) {
    if (isCodeTakenError(saveError))
      setError('code', { message: describeError(t, saveError) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit(({ code, name }: CategoryInput) => {
    if (category) {
      const onSuccess = () => finishSave('categories.saved', code);
      updateCategory.mutate({ categoryId: category.id, name, isActive }, { onSuccess });
    } else {
      const onSuccess = () => finishSave('categories.added', code);
      createCategory.mutate({ code, name }, { onSuccess, onError: showCodeError });
    }
  });

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) setIsOpen(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={requestClose}
      onClosed={onClosed}
      title={category ? t('categories.editTitle', { code: category.code }) : t('categories.newTitle')}
      footer={
        <SheetFormButtons isBusy={isPending || isSuccess} onSubmit={submitForm} onCancel={requestClose} />
      }
    >
      <SaveErrorNotice error={isCodeTakenError(error) ? null : error} />
      <Card>
        {!category && (
          <FormTextField
            control={control}
            name="code"
            label={t('categories.code')}
            placeholder={t('categories.codePlaceholder')}
            limit={CATEGORY_LIMITS.code}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('name')}
          />
        )}
        <FormTextField
          control={control}
          name="name"
          label={t('categories.name')}
          placeholder={t('categories.namePlaceholder')}
          limit={CATEGORY_LIMITS.name}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        {category && (
          <ActiveSwitch
            isActive={isActive}
            isLastActive={wasActive && !canDeactivate}
            onChange={setIsActive}
          />
        )}
      </Card>
    </Sheet>
  );
}
