import SQLite from 'better-sqlite3';
import { fileURLToPath } from 'node:url';

/** Statements that were prepared and not yet finalized. */
export const openStatements = new Set<NativeStatement>();

/** Like the native class, it steps to the first row on `runSync` and keeps the cursor open. */
class NativeStatement {
  statement!: SQLite.Statement<unknown[], unknown[]>;
  private cursor: IterableIterator<unknown[]> | null = null;

  runSync(_database: NativeDatabase, params: Record<number, unknown>): object {
    const values = Object.values(params);
    if (!this.statement.reader) {
      const { changes, lastInsertRowid } = this.statement.run(values);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    this.cursor = this.statement.raw().iterate(values);
    return { changes: 0, lastInsertRowId: 0, firstRowValues: this.cursor.next().value ?? [] };
  }

  getAllSync(): unknown[][] {
    return [...(this.cursor ?? [])];
  }

  getColumnNamesSync(): string[] {
    return this.statement.columns().map(({ name }) => name);
  }

  finalizeSync(): void {
    this.cursor?.return?.();
    openStatements.delete(this);
  }
}

class NativeDatabase {
  private connection: SQLite.Database;

  constructor(databaseUri: string) {
    this.connection = new SQLite(fileURLToPath(databaseUri));
  }

  initSync(): void {
    // better-sqlite3 turns foreign keys on; expo-sqlite keeps SQLite's default.
    this.connection.pragma('foreign_keys = OFF');
  }

  execSync(source: string): void {
    this.connection.exec(source);
  }

  prepareSync(nativeStatement: NativeStatement, source: string): void {
    nativeStatement.statement = this.connection.prepare(source);
    openStatements.add(nativeStatement);
  }
}

/** The synchronous part of expo-sqlite's native module, so that its JavaScript runs in Jest. */
export const nativeSqliteModule = {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsSync(): void {},
};
