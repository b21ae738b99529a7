import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { z } from 'zod';

import type { Action } from '@/components/ui/button';
import { EntryType } from '@/lib/api/generated/api.schemas';

/** The query parameters of /entries/new. A malformed one is ignored. */
export const newEntryParamsSchema = z.object({
  type: z.enum(EntryType).catch('procedure'),
  title: z.string().catch(''),
  competencyId: z.uuid().optional().catch(undefined),
  week: z.iso.date().optional().catch(undefined),
});

export function openNewEntry(params?: Partial<z.infer<typeof newEntryParamsSchema>>): void {
  router.navigate({ pathname: '/entries/new', params });
}

export const NEW_ENTRY_ACTION: Action = {
  label: 'New entry',
  icon: Plus,
  onPress: () => openNewEntry(),
};

export const OFFLINE_LOGGING_MESSAGE =
  'You can still add entries. They sync when you are back online.';
