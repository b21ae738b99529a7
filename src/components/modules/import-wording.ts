import type { ImportWording } from '@/components/imports/import-summary';

export const MODULE_IMPORT_WORDING: ImportWording = {
  nouns: ['item', 'items'],
  completionMessage: 'Residents see the new requirements at once. Their entries stay linked.',
};
