import { sep } from 'node:path';

import { CompiledQuery, Kysely } from 'kysely';

import type { SavedFile } from '../../../src/services/sharing';
import type { NodeServices } from '../../standIns/nodeServices';
import type { ServerFunctions } from '../protocol';

export interface Device {
  services: NodeServices;
  /** When false, the page uses the real time. */
  isClockFixed: boolean;
}

function getById<Item>(items: Item[], id: number): Item {
  const item = items[id];
  if (!item) throw new Error(`Unknown id ${id}`);
  return item;
}

/** Serves one page load. `closeConnections` rolls back whatever the page left unfinished. */
export function createServerFunctions({ services, isClockFixed }: Device, fileUrlPrefix: string) {
  const databases: Kysely<unknown>[] = [];
  const savedFiles: SavedFile[] = [];
  const workingPrinter = services.printer;

  async function closeConnections() {
    await Promise.all(databases.map((database) => database.destroy()));
  }

  const functions: ServerFunctions = {
    getEnvironment: () => ({
      appVersion: services.system.appVersion,
      locale: services.system.getLocale(),
      fixedNow: isClockFixed ? services.clock.getNow().toISOString() : null,
      systemPathPrefix: services.disk.rootDirectory + sep,
      fileUrlPrefix,
    }),
    async callService(serviceName, methodName, parameters) {
      const method = Reflect.get(services[serviceName], methodName) as (...values: unknown[]) => unknown;
      return method(...parameters);
    },
    async saveFile(file) {
      const savedFile = await services.documentPicker.saveFile(file);
      return savedFile && savedFiles.push(savedFile) - 1;
    },
    readSavedFile: (savedFileId, destination) => getById(savedFiles, savedFileId).readBack(destination),
    async openConnection(path) {
      return databases.push(new Kysely({ dialect: await services.sqlite.openDialect(path) })) - 1;
    },
    executeSql: (connectionId, sql, parameters) =>
      getById(databases, connectionId).executeQuery(CompiledQuery.raw(sql, [...parameters])),
    closeConnection: (connectionId) => getById(databases, connectionId).destroy(),
    setFaults({ isPermissionDenied, isDiskFull, isPrinterBroken }) {
      services.photoPicker.isPermissionDenied = isPermissionDenied;
      services.notifications.isPromptAccepted = !isPermissionDenied;
      services.notifications.isPermissionGranted = !isPermissionDenied;
      services.disk.isFull = isDiskFull;
      services.printer = isPrinterBroken
        ? { printToFile: () => Promise.reject(new Error('Forced print failure')) }
        : workingPrinter;
    },
    async eraseData() {
      await closeConnections();
      await services.files.deletePath('documents/');
      await services.files.deletePath('cache/');
    },
  };
  return { functions, closeConnections };
}
