import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Requirement, RequirementState } from '@/lib/api/generated/api.schemas';

import { getRequirementLink } from './requirement-links';

const STATE_BADGES: Record<RequirementState, ComponentProps<typeof Badge>> = {
  met: { label: 'Done', tone: 'success', icon: Check },
  awaiting_review: { label: 'Under review', tone: 'primary', icon: Clock },
  revise: { label: 'Revise', tone: 'warning', icon: Undo2 },
  in_progress: { label: 'In progress', tone: 'primary', icon: CircleDotDashed },
  not_started: { label: 'To do', tone: 'muted', icon: Circle },
};

interface RequirementRowProps {
  requirement: Requirement;
  residentId?: string;
}

export function RequirementRow({ requirement, residentId }: RequirementRowProps): ReactNode {
  const link = getRequirementLink(requirement, residentId);
  return (
    <ListRow
      title={requirement.title}
      subtitle={requirement.evidence}
      trailing={<Badge {...STATE_BADGES[requirement.state]} />}
      onPress={link && (() => router.push(link.path))}
    >
      {link?.actionLabel && requirement.state !== 'met' ? (
        <Text variant="label" tone="primary" className="-mt-1">
          {link.actionLabel} ›
        </Text>
      ) : null}
    </ListRow>
  );
}
