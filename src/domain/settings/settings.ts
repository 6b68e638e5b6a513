import type { Selectable, Updateable } from 'kysely';
import { z } from 'zod';

import type { RegisterDatabase } from '../../database/schema/registerSchema';
import type { SettingsTable } from '../../database/schema/settings';
import type { Translate } from '../../i18n/localization';
import { RECORD_LIMITS } from '../records/record';
import type { RegisterServices } from '../register/registerServices';
import { createOptionalTextSchema, parseInput } from '../validation/textSchemas';

export type Settings = Selectable<SettingsTable>;

export const TEXT_SETTING_LIMITS = { defaultHandler: RECORD_LIMITS.handler, officeName: 120 } as const;

export type TextSettingName = keyof typeof TEXT_SETTING_LIMITS;

export function getSettings(database: RegisterDatabase): Promise<Settings> {
  return database.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
}

export async function updateSettings(
  database: RegisterDatabase,
  changes: Omit<Updateable<SettingsTable>, 'id'>,
) {
  await database.updateTable('settings').set(changes).execute();
}

export function createTextSettingSchema(t: Translate, name: TextSettingName) {
  return z.object({ value: createOptionalTextSchema(t, TEXT_SETTING_LIMITS[name]) });
}

export async function saveTextSetting(
  { database, localization }: RegisterServices,
  input: { name: TextSettingName; value: string },
) {
  const { value } = parseInput(createTextSettingSchema(localization.t, input.name), input);
  await updateSettings(database, { [input.name]: value });
}
