interface Limitable<Row> {
  limit(count: number): { execute(): Promise<Row[]> };
}

/** `rows` may hold one too many, which shows that there are more. */
export const pageOf = <Row, Item>(rows: Row[], limit: number, toItem: (row: Row) => Item) => ({
  items: rows.slice(0, limit).map(toItem),
  hasMore: rows.length > limit,
});

export async function takePage<Row, Item>(query: Limitable<Row>, limit: number, toItem: (row: Row) => Item) {
  return pageOf(await query.limit(limit + 1).execute(), limit, toItem);
}
