import { keepPreviousData, useMutation, type QueryClient } from '@tanstack/react-query';

import type { ExportFile } from '../domain/exports/exportFile';
import {
  deleteExportFile,
  listExportFiles,
  openExportFile,
  shareExportFile,
} from '../domain/exports/exportHistory';
import { findRegisterDateRange, planExport, type ExportRequest } from '../domain/exports/exportPlan';
import type { JobControl } from '../domain/jobs/jobControl';
import type { RegisterServices } from '../domain/register/registerServices';
import { useRegisterMutation } from './useRegisterMutation';
import { useRegisterQuery } from './useRegisterQuery';
import { useServices } from './useServices';

export type ExportUseCase = (services: RegisterServices, control: JobControl) => Promise<ExportFile>;

const EXPORT_FILES_KEY = ['exportFiles'];

function refreshExportFiles({ queryClient }: { queryClient: QueryClient }) {
  return queryClient.invalidateQueries({ queryKey: EXPORT_FILES_KEY });
}

export function useExportFiles() {
  return useRegisterQuery(EXPORT_FILES_KEY, ({ database }) => listExportFiles(database));
}

export function useExportPlan(request: ExportRequest) {
  return useRegisterQuery(['exportPlan', request], ({ database }) => planExport(database, request), {
    placeholderData: keepPreviousData,
  });
}

export function useRegisterDateRange() {
  return useRegisterQuery(['registerDateRange'], ({ database }) => findRegisterDateRange(database));
}

export function useCreateExportFile() {
  return useRegisterMutation(
    (services, { runExport, control }: { runExport: ExportUseCase; control: JobControl }) =>
      runExport(services, control),
    { refreshQueries: refreshExportFiles },
  );
}

export function useDeleteExportFile() {
  return useRegisterMutation(deleteExportFile, { refreshQueries: refreshExportFiles });
}

export function useOpenExportFile() {
  const services = useServices();
  return useMutation({ mutationFn: (exportFile: ExportFile) => openExportFile(services, exportFile) });
}

export function useShareExportFile() {
  const services = useServices();
  return useMutation({ mutationFn: (exportFile: ExportFile) => shareExportFile(services, exportFile) });
}
