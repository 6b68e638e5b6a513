/** For each kind of problem, whether the check repairs it. Those that need the user come first. */
export const IS_REPAIRED_BY_KIND = {
  damagedDatabase: false,
  brokenReference: false,
  conflictingNumber: false,
  missingPhoto: false,
  unreadablePhoto: false,
  damagedIndex: true,
  unloggedNumber: true,
  staleSearchText: true,
  staleSuggestion: true,
  missingThumbnail: true,
  missingExport: true,
  unreferencedFile: true,
} as const;

export type ProblemKind = keyof typeof IS_REPAIRED_BY_KIND;

export interface Problem {
  kind: ProblemKind;
  /** The record that the user should look at. */
  recordId?: string | null;
}
