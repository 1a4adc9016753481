/** Each item with the one after it. */
export const neighbors = <Item>(items: Item[]) =>
  items.slice(1).map((item, index) => [items[index], item] as [Item, Item]);

export const range = (length: number) => Array.from({ length }, (_, index) => index);
