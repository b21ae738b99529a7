import { z } from 'zod';

import { CompetencyCategory, type ModuleItem } from '@/lib/api/generated/api.schemas';
import { createTitleSchema } from '@/lib/validation';

const countSchema = z.string().trim().regex(/^\d*$/, 'Enter a whole number.').transform(Number);

export const itemFormSchema = z.object({
  title: createTitleSchema('Enter a title.'),
  category: z.enum(CompetencyCategory),
  required_observed: countSchema,
  required_assisted: countSchema,
  required_performed: countSchema,
  required_sessions: countSchema,
  is_active: z.boolean(),
  code: z.string(),
});

function formatRequiredCount(count = 0): string {
  return count > 0 ? String(count) : '';
}

export function getItemFormValues(item?: ModuleItem): z.input<typeof itemFormSchema> {
  return {
    title: item?.title ?? '',
    category: item?.category ?? 'procedure',
    required_observed: formatRequiredCount(item?.required_observed),
    required_assisted: formatRequiredCount(item?.required_assisted),
    required_performed: formatRequiredCount(item?.required_performed),
    required_sessions: formatRequiredCount(item?.required_sessions),
    is_active: item?.is_active ?? true,
    code: item?.code ?? '',
  };
}
