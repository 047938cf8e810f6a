import { foldText } from '../chat/search-folding';

/**
 * Folds each title once, and returns a function that lists the items whose title contains every word of `query`, in
 * their original order.
 */
export function createTitleSearch<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): (query: string) => readonly Item[] {
  let foldedTitles: string[] | undefined;

  return (query) => {
    const words = foldText(query).match(/\S+/g);
    if (words === null) return items;
    const titles = (foldedTitles ??= items.map((item) => foldText(getTitle(item))));
    return items.filter((_item, index) => words.every((word) => titles[index]?.includes(word)));
  };
}
