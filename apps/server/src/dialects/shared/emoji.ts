/** Gives a look-up of emoji by name, as in `warning`. The table is large, so it is loaded on first use. */
export async function loadEmoji() {
  const { nameToEmoji } = await import('gemoji');
  return (name: string) => (Object.hasOwn(nameToEmoji, name) ? nameToEmoji[name] : undefined);
}
