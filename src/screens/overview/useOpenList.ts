import { useNavigation } from '@react-navigation/native';

import type { RecordFilter } from '../../domain/records/recordFilter';

export function useOpenList() {
  const navigation = useNavigation();
  return (title: string, filter: RecordFilter) => navigation.navigate('RecordList', { title, filter });
}
