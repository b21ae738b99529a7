import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, InsetCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Appraisal } from '@/lib/api/generated/api.schemas';
import { formatTimestamp } from '@/lib/dates';

import { ScoreList } from './score-list';

interface AppraisalCardProps {
  title: string;
  appraisal: Appraisal;
}

/** A submitted appraisal. */
export function AppraisalCard({ title, appraisal }: AppraisalCardProps): ReactNode {
  return (
    <Card>
      <View>
        <Text role="heading" aria-level={2} variant="rowTitle">
          {title}
        </Text>
        <Text variant="secondary">
          {appraisal.hod_name}
          {appraisal.submitted_at && ` · ${formatTimestamp(appraisal.submitted_at)}`}
        </Text>
      </View>
      <ScoreList scores={appraisal} />
      {appraisal.remarks ? (
        <InsetCard>
          <Text selectable>{appraisal.remarks}</Text>
        </InsetCard>
      ) : null}
    </Card>
  );
}
