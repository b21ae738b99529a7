import { containsWords } from '@/lib/text';

const STEM_LENGTH = 5;
const MIN_WORD_LENGTH = 4;

interface SearchableItem {
  title: string;
  code: string;
}

/** Returns the items whose title or code contains every word of `searchText`. */
export function searchItems<Item extends SearchableItem>(
  items: readonly Item[],
  searchText: string,
): Item[] {
  return items.filter(({ title, code }) => containsWords(`${title} ${code}`, searchText));
}

/** Both "Haemorrhoidectomy" and "hemorrhoids" have the stem "hemor". */
function getStems(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/[ao]e/g, 'e')
    .split(/[^a-z]+/)
    .filter((word) => word.length >= MIN_WORD_LENGTH)
    .map((word) => word.slice(0, STEM_LENGTH));
}

/** Returns the items whose title shares a word stem with `text`, those that share most first. */
export function findSimilarItems<Item extends SearchableItem>(
  items: readonly Item[],
  text: string,
): Item[] {
  const stems = getStems(text);
  return items
    .map((item) => ({
      item,
      sharedCount: getStems(item.title).filter((stem) => stems.includes(stem)).length,
    }))
    .filter(({ sharedCount }) => sharedCount > 0)
    .sort((first, second) => second.sharedCount - first.sharedCount)
    .map(({ item }) => item);
}
