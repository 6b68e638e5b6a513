import type { UseFormReturn } from 'react-hook-form';

import type { RecordFormValues } from '../../domain/drafts/formValues';

/** The parts of the form take this as a prop, and each subscribes only to the values that it shows. */
export type RecordFormControl = UseFormReturn<RecordFormValues>;
