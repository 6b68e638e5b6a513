import { isCategoryCode, type CategoryInput } from '../categories/categorySchema';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { isBlankValue } from './cellMarkers';
import type { DraftValues } from './recordDraft';

const DERIVED_CODE_LENGTH = 3;

/** Reads "FIN", "Finance" and "FIN · Finance". Either part may be empty. */
export function splitCategoryText({ category, categoryName }: DraftValues): CategoryInput {
  if (category === '') return { code: '', name: categoryName };
  if (isCategoryCode(category)) return { code: category, name: categoryName };
  const [, code = '', name = ''] = /^(\S+) [-–·:] (.+)$/.exec(category) ?? [];
  if (isCategoryCode(code)) return { code, name };
  return { code: '', name: isBlankValue(category) ? categoryName : category };
}

/** Finds the category of each draft, and collects those that the register does not have yet. */
export function createCategoryResolver(existingCategories: CategoryInput[]) {
  const codes = new Set(existingCategories.map(({ code }) => code));
  const codeByNameKey = new Map(
    existingCategories.map(({ code, name }) => [normalizeSearchText(name), code]),
  );
  const newCategories: CategoryInput[] = [];

  function ensureCategory({ code, name }: CategoryInput): string {
    if (!codes.has(code)) newCategories.push({ code, name: name || code });
    codes.add(code);
    return code;
  }

  /** The first letters of the name, or `C` where it has no Latin ones, and a number if that is taken. */
  function deriveCode(nameKey: string): string {
    const letters = nameKey.replace(/[^a-z0-9]/g, '').toUpperCase();
    const stem = letters.slice(0, DERIVED_CODE_LENGTH) || 'C';
    let code = letters ? stem : `${stem}1`;
    for (let suffix = 2; codes.has(code); suffix += 1) code = `${stem}${suffix}`;
    return code;
  }

  /** Returns null when neither the category columns nor the number name a category. */
  function resolveCode(values: DraftValues, codeInNumber: string | null): string | null {
    const { code, name } = splitCategoryText(values);
    if (code) return ensureCategory({ code, name });
    if (!name) return codeInNumber && ensureCategory({ code: codeInNumber, name });
    if (codes.has(name.toUpperCase())) return name.toUpperCase();

    const nameKey = normalizeSearchText(name);
    const unusedCodeInNumber = codeInNumber && !codes.has(codeInNumber) ? codeInNumber : null;
    const codeOfName = codeByNameKey.get(nameKey) ?? unusedCodeInNumber ?? deriveCode(nameKey);
    codeByNameKey.set(nameKey, codeOfName);
    return ensureCategory({ code: codeOfName, name });
  }

  return { resolveCode, newCategories };
}
