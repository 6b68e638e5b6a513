import { parseAppLink } from '../../domain/links/appLinks';
import type { Direction } from '../../domain/records/record';
import type { RecordFilter } from '../../domain/records/recordFilter';
import { parseSearchWords } from '../../domain/search/searchQuery';

interface SearchInput {
  query: string;
  /** Undefined searches both directions. */
  direction: Direction | undefined;
  isExtended: boolean;
}

/** A pasted label link finds its record in any scope. A query too short to search for lists recent records. */
export function toSearchFilter({ query, direction, isExtended }: SearchInput): RecordFilter {
  const link = parseAppLink(query);
  if (link?.screen === 'record') return { recordIds: [link.recordId] };
  const words = parseSearchWords(query);
  return words.length > 0 ? { direction, search: { words, isExtended } } : { direction };
}
