import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScoreChart } from '@/components/charts/score-chart';
import { Card } from '@/components/ui/card';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/use-theme';
import type { Appraisal } from '@/lib/api/generated/api.schemas';
import { calculateDomainMean } from '@/lib/appraisals/scores';

/** The latest scores and the trend of submitted `appraisals`, given latest first. */
export function AppraisalTrend({ appraisals }: { appraisals: readonly Appraisal[] }): ReactNode {
  const colors = useThemeColors();
  const [latest] = appraisals;
  if (!latest) return null;
  const history = [...appraisals].reverse();
  return (
    <>
      <View className="flex-row gap-3">
        <StatTile
          icon={TrendingUp}
          label={`Q${latest.quarter} mean`}
          value={`${calculateDomainMean(latest)?.toFixed(1)} of 5`}
        />
        <StatTile
          icon={HeartHandshake}
          tone="academic"
          label={`Q${latest.quarter} AETCOM`}
          value={`${latest.aetcom_score} of 5`}
        />
      </View>
      <Card className="gap-2">
        <Text role="heading" aria-level={2} variant="rowTitle">
          Trend
        </Text>
        <ScoreChart
          columns={history.map(({ year, quarter }) => ({
            label: `Q${quarter}`,
            year: String(year),
          }))}
          series={[
            {
              label: 'Mean of the four domains',
              color: colors.primary,
              isHollow: true,
              scores: history.map(calculateDomainMean),
            },
            {
              label: 'AETCOM',
              color: colors.academic,
              scores: history.map((appraisal) => appraisal.aetcom_score),
            },
          ]}
        />
      </Card>
    </>
  );
}
