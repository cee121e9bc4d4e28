import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** The database files of the simulated phone, by path. */
export const databaseFiles = new Map<string, Uint8Array>();
export const openDatabases = new Set<NativeDatabase>();

/** `beforeWrite` runs before each statement that changes a record, and can inject a fault. */
export const disk = { beforeWrite: async (): Promise<void> => undefined };

let engine;

/** expo-sqlite's native classes on a real SQLite engine, so that its own JavaScript runs. */
class NativeDatabase {
  connection;

  constructor(
    readonly path: string,
    _options,
    readonly serializedData?: Uint8Array,
  ) {}

  async initAsync() {
    engine ??= await initSqlJs();
    this.connection = new engine.Database(this.serializedData ?? databaseFiles.get(this.path));
    if (!databaseFiles.has(this.path)) databaseFiles.set(this.path, new Uint8Array());
    openDatabases.add(this);
  }

  async execAsync(source: string) {
    this.connection.exec(source);
  }

  async prepareAsync(nativeStatement: NativeStatement, source: string) {
    nativeStatement.statement = this.connection.prepare(source);
  }

  /** As after a crash, the file holds only committed transactions. */
  async closeAsync() {
    try {
      this.connection.exec('SAVEPOINT closing; ROLLBACK');
      databaseFiles.set(this.path, this.connection.export());
    } catch {
      // A corrupt file cannot be exported, and stays as it is.
    }
    this.connection.close();
    openDatabases.delete(this);
  }
}

class NativeStatement {
  statement;

  async runAsync(_database, parameters) {
    if (/^(REPLACE|DELETE)/.test(this.statement.getSQL())) await disk.beforeWrite();
    this.statement.bind(Object.values(parameters));
    return { firstRowValues: (await this.stepAsync()) ?? [], changes: 0, lastInsertRowId: 0 };
  }

  async stepAsync() {
    return this.statement.step() ? this.statement.get() : null;
  }

  async getAllAsync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

export const fakeSqliteModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => undefined,
  async deleteDatabaseAsync(path: string) {
    const isOpen = [...openDatabases].some((database) => database.path === path);
    if (isOpen) throw new Error(`Database ${path} is open`);
    if (!databaseFiles.delete(path)) throw new Error(`Database ${path} not found`);
  },
};

/** Ends the app's process: connections close, and files stay. */
export async function closeDatabases() {
  for (const database of [...openDatabases]) await database.closeAsync();
}

export async function createDatabaseFile(source: string): Promise<Uint8Array> {
  engine ??= await initSqlJs();
  return new engine.Database().run(source).export();
}
