import type { Generated } from 'kysely';

/** A single row, whose id is 1. */
export interface SettingsTable {
  id: number;
  defaultHandler: Generated<string>;
  officeName: Generated<string>;
  lastCategoryId: string | null;
  areRemindersEnabled: Generated<0 | 1>;
}

export interface FeedbackTable {
  id: string;
  text: string;
  rating: number | null;
  createdAt: string;
}

export interface SettingsTables {
  settings: SettingsTable;
  feedback: FeedbackTable;
}
