export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `task` resolves and rolls back when it rejects. Only statements run through
   * `transaction` belong to it; other readers see the old rows until the commit.
   */
  withTransaction(task: (transaction: SqlExecutor) => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

export interface Databases {
  /** Opens `directory.db`, creating an empty database if the file is missing. */
  openDirectory(): Promise<Database>;
  /** Replaces `directory.db` with the bundled copy. No connection to it may be open. */
  installBundledDirectory(): Promise<void>;
  /** Opens `personal.db`, creating an empty database if the file is missing. */
  openPersonal(): Promise<Database>;
}
