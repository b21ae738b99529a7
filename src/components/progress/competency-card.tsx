import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { RowContent } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Competency, ProgressCount } from '@/lib/api/generated/api.schemas';
import { mergeClassNames } from '@/lib/class-names';
import {
  COUNT_LABELS,
  COUNT_NAMES,
  COUNT_SOURCE_LABELS,
  type CountName,
} from '@/lib/competencies/labels';
import { countPendingEntries, describeCount, formatProgress } from '@/lib/competencies/progress';
import { formatNumber } from '@/lib/text';

import { CountBar } from './count-progress';

function CompetencyBadge({ competency }: { competency: Competency }): ReactNode {
  const pendingCount = countPendingEntries(competency);
  if (!competency.is_active) return <Badge label="No longer required" />;
  if (competency.is_complete) return <Badge tone="success" icon={Check} label="Complete" />;
  return (
    pendingCount > 0 && <Badge tone="primary" label={`+${formatNumber(pendingCount)} pending`} />
  );
}

function RequiredCount({ name, count }: { name: CountName; count: ProgressCount }): ReactNode {
  'use memo';
  const minWidthClassName = name === 'performed' ? 'min-w-[100px]' : 'min-w-[86px]';
  return (
    <View className="grow gap-1">
      <View className={mergeClassNames('flex-row gap-1', minWidthClassName)}>
        <Text variant="caption">{COUNT_LABELS[name]}</Text>
        <Text variant="caption" tone="default" className="font-bold">
          {formatProgress(count)}
        </Text>
      </View>
      <CountBar label={COUNT_LABELS[name]} count={count} />
    </View>
  );
}

interface CompetencyCardProps {
  competency: Competency;
  onPress?: () => void;
  selected?: boolean;
}

/** A module item with a bar for each required count, and a line for roles beyond those. */
export function CompetencyCard({ competency, ...cardProps }: CompetencyCardProps): ReactNode {
  'use memo';
  const { counts } = competency;
  const requiredNames = COUNT_NAMES.filter((name) => counts[name].required > 0);
  const otherCounts = COUNT_NAMES.filter(
    (name) => counts[name].required === 0 && counts[name].achieved > 0,
  ).map((name) => describeCount(counts[name], name));

  return (
    <Card {...cardProps} className="gap-2.5">
      <RowContent
        title={competency.title}
        showsFullTitle={!cardProps.onPress}
        subtitle={`${competency.code} · ${COUNT_SOURCE_LABELS[competency.count_source]}`}
        trailing={<CompetencyBadge competency={competency} />}
      />
      <View className="flex-row flex-wrap gap-2.5">
        {requiredNames.map((name) => (
          <RequiredCount key={name} name={name} count={counts[name]} />
        ))}
      </View>
      {otherCounts.length > 0 && <Text variant="caption">Also {otherCounts.join(', ')}</Text>}
    </Card>
  );
}
