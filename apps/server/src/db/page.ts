interface Limitable<Row> {
  limit(count: number): { execute(): Promise<Row[]> };
}

/** Asks for one row too many, to learn whether there are more. */
export async function takePage<Row, Item>(query: Limitable<Row>, limit: number, toItem: (row: Row) => Item) {
  const rows = await query.limit(limit + 1).execute();
  return { items: rows.slice(0, limit).map(toItem), hasMore: rows.length > limit };
}
