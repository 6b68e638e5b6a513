import type { RegisterDatabase } from '../../database/schema/registerSchema';
import type { RegisterServices } from '../register/registerServices';

export async function needsNumberConfirmation(database: RegisterDatabase): Promise<boolean> {
  const state = await database.selectFrom('backupState').select('needsNumberConfirmation').executeTakeFirst();
  return state?.needsNumberConfirmation === 1;
}

export async function confirmNextNumbers({ database }: RegisterServices) {
  await database.updateTable('backupState').set({ needsNumberConfirmation: 0 }).execute();
}
