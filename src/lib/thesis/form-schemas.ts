import { z } from 'zod';

import { ThesisCategory } from '@/lib/api/generated/api.schemas';
import type { LocalFile } from '@/lib/files/local-file';
import { createTitleSchema } from '@/lib/validation';

export const itemDetailsSchema = z.object({
  category: z.enum(ThesisCategory, 'Choose a category.'),
  title: createTitleSchema('Enter a title.'),
});

export const newItemSchema = itemDetailsSchema.extend({
  file: z.custom<LocalFile>((file) => file !== undefined, 'Choose a file.'),
});
