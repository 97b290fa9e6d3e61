import type { SqlExecutor, SqlValue } from '@/types/storage';

/** The row that stores a `Model`: objects and arrays as JSON text, booleans as 0 or 1. */
export type Row<Model> = {
  [Field in keyof Model]: Model[Field] extends boolean
    ? number
    : Model[Field] extends object
      ? string
      : Model[Field];
};

function encodeValue(value: SqlValue | boolean | object): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  if (value === null || value instanceof Uint8Array) return value;
  return typeof value === 'object' ? JSON.stringify(value) : value;
}

/** Inserts or updates one row. The keys of `model` are column names and never come from input. */
export function upsertRow(sql: SqlExecutor, table: string, model: object): Promise<void> {
  const columns = Object.keys(model);
  const placeholders = columns.map(() => '?');
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return sql.runStatement(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})
     ON CONFLICT DO UPDATE SET ${assignments.join()}`,
    Object.values(model).map(encodeValue),
  );
}

export async function selectRow<Result>(
  sql: SqlExecutor,
  query: string,
  parameters: SqlValue[],
): Promise<Result | null> {
  const rows = await sql.selectRows<Result>(query, parameters);
  return rows[0] ?? null;
}
