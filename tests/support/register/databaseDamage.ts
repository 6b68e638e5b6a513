import { readFileSync, writeFileSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';

import type { NodeServices } from '../../../dev/standIns/nodeServices';
import type { StoragePath } from '../../../src/services/files';

/** Runs `script` as an outside tool would: without foreign keys or SQLite's defensive mode. */
export function executeScript({ disk }: Pick<NodeServices, 'disk'>, path: StoragePath, script: string) {
  const connection = new BetterSqlite(disk.getSystemPath(path)).unsafeMode();
  connection.exec(`pragma foreign_keys = off; ${script}`).close();
}

/** The offset of the two-byte cell count in a b-tree page. */
const CELL_COUNT_OFFSET = 3;

/** Edits the root page of a table or index in place. Connections opened earlier may still have it cached. */
function editRootPage(systemPath: string, objectName: string, editPage: (page: Buffer) => void) {
  const connection = new BetterSqlite(systemPath);
  const pageSize = connection.pragma('page_size', { simple: true }) as number;
  const rootPage = connection
    .prepare('select rootpage from sqlite_schema where name = ?')
    .pluck()
    .get(objectName) as number;
  connection.close();
  const fileBytes = readFileSync(systemPath);
  editPage(fileBytes.subarray((rootPage - 1) * pageSize, rootPage * pageSize));
  writeFileSync(systemPath, fileBytes);
}

/** Damage that makes every read of the table or index fail. */
export function damageRootPage({ disk }: Pick<NodeServices, 'disk'>, path: StoragePath, objectName: string) {
  editRootPage(disk.getSystemPath(path), objectName, (page) => page.fill(0xff));
}

/** Damage that makes a one-page table or index read as empty, without an error. */
export function emptyRootPage({ disk }: Pick<NodeServices, 'disk'>, path: StoragePath, objectName: string) {
  editRootPage(disk.getSystemPath(path), objectName, (page) => page.writeUInt16BE(0, CELL_COUNT_OFFSET));
}
