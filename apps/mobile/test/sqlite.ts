// Node's SQLite stands in for the phone's. Import this before the app.
const mockDatabase = new (process.getBuiltinModule('node:sqlite').DatabaseSync)(':memory:');

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    execAsync: async (sql) => mockDatabase.exec(sql),
    runAsync: async (sql, ...params) => mockDatabase.prepare(sql).run(...params.flat()),
    getAllAsync: async (sql, ...params) => mockDatabase.prepare(sql).all(...params.flat()),
    getFirstAsync: async (sql, ...params) => mockDatabase.prepare(sql).get(...params.flat()) ?? null,
    withTransactionAsync: (work) => work(),
  }),
}));

export const runSql = (sql: string) => mockDatabase.exec(sql);
export const storedHead = () => JSON.parse(mockDatabase.prepare('select json from head').get().json as string);
