/** Collects what it is given during one turn of the event loop, and hands it all over at the end. */
export function perTurn<Item>(handle: (items: Item[]) => void) {
  const items: Item[] = [];
  return (item: Item) => {
    if (items.length === 0) setImmediate(() => handle(items.splice(0)));
    items.push(item);
  };
}
