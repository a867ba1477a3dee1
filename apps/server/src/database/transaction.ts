import type { Pool, PoolClient } from 'pg';

export async function runTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let connectionError: Error | undefined;
  const recordConnectionError = (error: Error): void => {
    connectionError = error;
  };
  // The pool does not listen to a checked-out client, and an unhandled error event ends the process.
  client.on('error', recordConnectionError);
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(recordConnectionError);
    throw error;
  } finally {
    client.off('error', recordConnectionError);
    client.release(connectionError);
  }
}
