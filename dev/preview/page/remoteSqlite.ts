import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';

import type { SqliteEngine } from '../../../src/services/sqlite';
import type { ServerClient } from './connectToServer';

/** Kysely itself serializes access to the one connection, because `SqliteAdapter` asks it to. */
function createRemoteDriver(server: ServerClient, connectionId: number): Driver {
  const connection: DatabaseConnection = {
    executeQuery: <Row>({ sql, parameters }: CompiledQuery) =>
      server.executeSql(connectionId, sql, parameters) as Promise<QueryResult<Row>>,
    streamQuery() {
      throw new Error('streamQuery is not supported, as in kysely-expo');
    },
  };
  async function executeSql(sql: string) {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }
  return {
    init: async () => undefined,
    acquireConnection: async () => connection,
    releaseConnection: async () => undefined,
    beginTransaction: () => executeSql('begin'),
    commitTransaction: () => executeSql('commit'),
    rollbackTransaction: () => executeSql('rollback'),
    destroy: () => server.closeConnection(connectionId),
  };
}

export function createRemoteSqlite(server: ServerClient, systemPathPrefix: string): SqliteEngine {
  return {
    async openDialect(path) {
      const connectionId = await server.openConnection(path);
      return {
        createAdapter: () => new SqliteAdapter(),
        createDriver: () => createRemoteDriver(server, connectionId),
        createIntrospector: (database) => new SqliteIntrospector(database),
        createQueryCompiler: () => new SqliteQueryCompiler(),
      };
    },
    getSystemPath: (path) => systemPathPrefix + path,
  };
}
