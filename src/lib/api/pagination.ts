export const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  results: Item[];
  next: string | null;
}

export function getNextCursor({ next }: Page<unknown>): string | null {
  return next && new URL(next).searchParams.get('cursor');
}
