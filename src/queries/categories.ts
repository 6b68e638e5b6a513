import { createCategory, listCategories, updateCategory } from '../domain/categories/categories';
import { useRegisterMutation } from './useRegisterMutation';
import { useRegisterQuery } from './useRegisterQuery';
import { useSingleSubmission } from './useSingleSubmission';

/** Active and inactive ones, by code. */
export function useCategories() {
  return useRegisterQuery(['categories'], ({ database }) => listCategories(database));
}

export function useCreateCategory() {
  return useSingleSubmission(useRegisterMutation(createCategory));
}

export function useUpdateCategory() {
  return useRegisterMutation(updateCategory);
}
