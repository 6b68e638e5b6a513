import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { FailureNotice } from './FailureNotice';

/** Says why a form's write failed, and dismisses the keyboard, which could cover the notice. */
export function SaveErrorNotice({ error }: { error: Error | null }) {
  useEffect(() => {
    if (error) Keyboard.dismiss();
  }, [error]);
  return <FailureNotice error={error} fallbackKey="common.errors.saveFailed" />;
}
