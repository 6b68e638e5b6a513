import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { countRecords } from '../lists/selectRecords';

export interface RegisterSummary {
  incomingCount: number;
  outgoingCount: number;
  photoCount: number;
}

export async function summarizeRegister(database: RegisterDatabase): Promise<RegisterSummary> {
  const { photoCount } = await database
    .selectFrom('attachments')
    .select((expression) => expression.fn.count<number>('recordId').as('photoCount'))
    .executeTakeFirstOrThrow();
  return {
    incomingCount: await countRecords(database, { direction: 'in' }),
    outgoingCount: await countRecords(database, { direction: 'out' }),
    photoCount,
  };
}

export function countAllRecords({ incomingCount, outgoingCount }: RegisterSummary): number {
  return incomingCount + outgoingCount;
}
