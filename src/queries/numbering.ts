import { keepPreviousData } from '@tanstack/react-query';

import { listNextNumbers, setNextSerial } from '../domain/numbering/nextNumbers';
import { getNumberFormats, type NumberFormat } from '../domain/numbering/numberFormats';
import { previewNumber, type NumberPreviewInput } from '../domain/numbering/previewNumber';
import { getSampleCategoryCode, getSampleNumber } from '../domain/numbering/sampleNumber';
import { saveNumberFormats } from '../domain/numbering/saveNumberFormats';
import { useRegisterMutation } from './useRegisterMutation';
import { useRegisterQuery } from './useRegisterQuery';
import { useToday } from './useToday';

export const NUMBER_PREVIEW_KEY = 'numberPreview';

export function useNumberFormats() {
  return useRegisterQuery(['numberFormats'], ({ database }) => getNumberFormats(database));
}

export function useSaveNumberFormats() {
  return useRegisterMutation(saveNumberFormats);
}

export function useNumberPreview({ direction, documentDate, categoryId }: NumberPreviewInput) {
  const input = { direction, documentDate, categoryId };
  return useRegisterQuery([NUMBER_PREVIEW_KEY, input], ({ database }) => previewNumber(database, input), {
    placeholderData: keepPreviousData,
  });
}

/** Today's next incoming number. */
export function useSampleNumber() {
  const today = useToday();
  return useRegisterQuery(['sampleNumber', today], async ({ database }) =>
    getSampleNumber(database, (await getNumberFormats(database)).in, today),
  );
}

/** Today's next number under a valid format that is not saved yet. */
export function useFormatPreview(format: NumberFormat) {
  const today = useToday();
  return useRegisterQuery(
    ['formatPreview', format, today],
    ({ database }) => getSampleNumber(database, format, today),
    { placeholderData: keepPreviousData },
  );
}

export function useSampleCategoryCode() {
  return useRegisterQuery(['sampleCategoryCode'], ({ database }) => getSampleCategoryCode(database));
}

export function useNextNumbers() {
  const today = useToday();
  return useRegisterQuery(['nextNumbers', today], ({ database }) => listNextNumbers(database, today));
}

export function useSetNextSerial() {
  return useRegisterMutation(setNextSerial);
}
