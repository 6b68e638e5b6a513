import { selectJsonValues } from '../../database/jsonRows';
import { DomainError } from '../errors/domainError';
import type { JobControl } from '../jobs/jobControl';
import { freeNumbers } from '../numbering/retireNumbers';
import { deleteRecordRows } from '../records/deleteRecord';
import type { RegisterServices } from '../register/registerServices';
import type { ImportResult } from './importRecords';
import { processInBatches } from './processInBatches';
import { getRegisterRevision } from './registerRevision';

/** Removes the import whole, with the categories that it created, and frees its numbers. */
export async function undoImport(
  { database }: RegisterServices,
  result: ImportResult,
  control: JobControl = {},
) {
  const { recordIds, createdCategoryIds, previousCounters } = result;
  await database.transaction().execute(async (transaction) => {
    if ((await getRegisterRevision(transaction)) !== result.registerRevision) {
      throw new DomainError('importing.errors.changedSinceImport');
    }
    await processInBatches(recordIds, control, (batch) => deleteRecordRows(transaction, batch));
    await freeNumbers(transaction, { recordIds, counters: previousCounters });
    await transaction
      .deleteFrom('categories')
      .where('id', 'in', selectJsonValues(createdCategoryIds))
      .execute();
  });
}
