/** Case and accents do not count: "eclair" finds "Éclair". */
const plain = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Those whose name holds every word of the search, in any order. */
export function findByName<Item extends { name: string }>(items: Item[], search: string): Item[] {
  const words = plain(search).split(/\s+/);
  return items.filter(({ name }) => words.every((word) => plain(name).includes(word)));
}
