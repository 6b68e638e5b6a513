import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { PendingAppLink } from './usePendingAppLink';

/** Pushes the link's screen above the current one, so that an open form keeps its text. */
export function AppLinkOpener({ link, markHandled }: PendingAppLink) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!link) return;
    navigation.dispatch(
      link.screen === 'record'
        ? StackActions.push('RecordDetail', { recordId: link.recordId })
        : StackActions.push('DueRecords'),
    );
    markHandled();
  }, [link, markHandled, navigation]);
  return null;
}
