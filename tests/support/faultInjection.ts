import type { ServiceDependencies } from '@/types/dependencies';

/** Returns the connection that `dependencies.database` uses. */
function getConnection(dependencies: ServiceDependencies) {
  return dependencies.database.runQuery(async (sql) => sql);
}

/** Fails write number `writeIndex`, counting statements, BEGIN and COMMIT from 0. */
export async function injectWriteFailure(dependencies: ServiceDependencies, writeIndex: number) {
  const connection = await getConnection(dependencies);
  const { executeScript, runStatement } = connection;
  const fault = {
    wasTriggered: false,
    remove: () => Object.assign(connection, { executeScript, runStatement }),
  };
  let writeCount = 0;

  function countWrite() {
    if (writeCount++ !== writeIndex) return;
    fault.wasTriggered = true;
    throw new Error('database or disk is full');
  }

  connection.executeScript = async (sql) => {
    if (sql !== 'ROLLBACK') countWrite();
    return executeScript(sql);
  };
  connection.runStatement = async (sql, parameters) => {
    countWrite();
    return runStatement(sql, parameters);
  };
  return fault;
}

/** Returns every row of every table. Sample blobs have a random IV, so only their ids count. */
export function dumpDatabase(dependencies: ServiceDependencies) {
  return dependencies.database.runQuery(async (sql) => {
    const tables = await sql.selectRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    const rowsByTable: Record<string, unknown[]> = {};
    for (const { name } of tables) {
      const columns = name === 'samples' ? 'recordingId' : '*';
      rowsByTable[name] = await sql.selectRows(`SELECT ${columns} FROM ${name} ORDER BY 1`);
    }
    return rowsByTable;
  });
}

/**
 * Runs `runOperation` on a fresh `setUp()` once per write that it makes, failing that write, and
 * calls `verifyState` after each failure. Returns the number of writes.
 */
export async function failEachWrite<Context extends { dependencies: ServiceDependencies }>({
  setUp,
  runOperation,
  verifyState,
}: {
  setUp: () => Promise<Context>;
  runOperation: (context: Context) => Promise<unknown>;
  verifyState: (context: Context) => Promise<void>;
}) {
  for (let writeIndex = 0; ; writeIndex++) {
    const context = await setUp();
    const fault = await injectWriteFailure(context.dependencies, writeIndex);
    await runOperation(context).catch((error) => {
      if (!fault.wasTriggered) throw error;
    });
    fault.remove();
    if (!fault.wasTriggered) return writeIndex;
    await verifyState(context);
  }
}
