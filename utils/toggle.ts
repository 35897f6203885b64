/** Adds or removes an item, and keeps the choices in the order of their scale. */
export function toggleIn<Item>(
  scale: readonly Item[],
  chosen: readonly Item[],
  item: Item,
): Item[] {
  return scale.filter((other) => chosen.includes(other) !== (other === item));
}
