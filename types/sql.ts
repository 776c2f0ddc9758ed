export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(script: string): Promise<void>;
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}
