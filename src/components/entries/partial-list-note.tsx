import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';

export function PartialListNote(): ReactNode {
  return <Text variant="secondary">Older entries need a connection.</Text>;
}
