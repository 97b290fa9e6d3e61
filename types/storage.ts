export type SqlValue = string | number | Uint8Array | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface DatabaseFile {
  exists(): Promise<boolean>;
  /** Opens or creates the file with a 256-bit key. A wrong key fails at the first query. */
  open(keyHex: string): Promise<SqlConnection>;
  /** Renames the file, so that the next `open` creates an empty database. */
  archive(): Promise<void>;
}

/** One connection behind a mutex. A callback must use its `sql` argument, never the `Database`. */
export interface Database {
  runQuery<Result>(callback: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  runTransaction<Result>(callback: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** `getItem` resolves `null` for a missing key and rejects when the store cannot be read. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** AES-256-GCM. `sealed` is a 12-byte IV, the ciphertext and a 16-byte tag. */
export interface Cipher {
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
  encrypt(plaintext: Uint8Array, key: Uint8Array, additionalData: string): Promise<Uint8Array>;
  /** Rejects when `key`, `additionalData` or the tag does not match. */
  decrypt(sealed: Uint8Array, key: Uint8Array, additionalData: string): Promise<Uint8Array>;
}
