/** Blocks every query on `tableName`. Returns the function that releases the lock. */
export async function lockTable(server, tableName) {
  const client = await server.db.$client.connect();
  await client.query(`begin; lock table ${tableName}`);
  return () => client.release(true);
}
