import { insertCategories, listCategories } from '../categories/categories';
import { getCurrentInstant } from '../dates/calendarDates';
import { DomainError } from '../errors/domainError';
import type { JobControl } from '../jobs/jobControl';
import { listCounters, type SerialCounter } from '../numbering/counters';
import { insertRecords, type NewRecord } from '../records/insertRecords';
import type { RegisterServices } from '../register/registerServices';
import type { ImportPlan } from './planImport';
import type { PlannedRecord } from './planRecords';
import { processInBatches } from './processInBatches';
import { getRegisterRevision } from './registerRevision';

/** What `undoImport` needs. It is never stored, so an import can be undone on its result screen only. */
export interface ImportResult {
  recordIds: string[];
  createdCategoryIds: string[];
  previousCounters: SerialCounter[];
  registerRevision: string;
}

/** Runs the plan in one transaction: a failure or a cancellation adds nothing. */
export function importRecords(
  services: RegisterServices,
  plan: ImportPlan,
  control: JobControl = {},
): Promise<ImportResult> {
  const { clock, cryptography, database } = services;
  const createdAt = getCurrentInstant(clock);

  return database.transaction().execute(async (transaction) => {
    if ((await getRegisterRevision(transaction)) !== plan.registerRevision) {
      throw new DomainError('importing.errors.registerChanged');
    }
    const previousCounters = await listCounters(transaction);
    const createdCategories = await insertCategories(services, transaction, plan.newCategories);
    const categoryIdByCode = new Map((await listCategories(transaction)).map(({ code, id }) => [code, id]));

    function buildNewRecord({ values, categoryCode }: PlannedRecord): NewRecord {
      const categoryId = categoryIdByCode.get(categoryCode);
      if (!categoryId) throw new Error(`The import plan names the unknown category code ${categoryCode}`);
      return {
        ...values,
        id: cryptography.createId(),
        categoryId,
        manualNumber: values.registerNo || undefined,
        voidReason: values.voidReason || null,
      };
    }

    const recordIds: string[] = [];
    await processInBatches(plan.records, control, async (batch) => {
      const newRecords = batch.map(buildNewRecord);
      await insertRecords(transaction, newRecords, { createdAt, historyKind: 'imported' });
      recordIds.push(...newRecords.map(({ id }) => id));
    });
    return {
      recordIds,
      createdCategoryIds: createdCategories.map(({ id }) => id),
      previousCounters,
      registerRevision: await getRegisterRevision(transaction),
    };
  });
}
