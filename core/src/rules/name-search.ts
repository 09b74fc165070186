import { foldText } from '../formats/text';

/** Finds items by any words of their names, blind to accents. Names that start so come first. */
export function createNameSearch<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string,
): (typed: string) => Item[] {
  const entries = items.map((item) => ({ item, name: foldText(nameOf(item)).replaceAll(' ', '') }));
  return (typed) => {
    const words = foldText(typed).split(' ');
    const leads = ({ name }: { name: string }): number => Number(name.startsWith(words.join('')));
    return entries
      .filter(({ name }) => words.every((word) => name.includes(word)))
      .sort((a, b) => leads(b) - leads(a))
      .map(({ item }) => item);
  };
}
