export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(statements: string): Promise<void>;
  getAllAsync<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface Databases {
  openDatabase(name: string): Promise<SqlConnection>;
  /** The database must be closed. */
  deleteDatabase(name: string): Promise<void>;
}
