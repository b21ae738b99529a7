import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { FigureRow } from '@/components/entries/figure-row';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RowContent } from '@/components/ui/list-row';
import { MissingWeeksBanner } from '@/components/weeks/missing-weeks-banner';
import type { QuarterDetail } from '@/lib/api/generated/api.schemas';
import { countEntries } from '@/lib/residents/standing';
import { formatNumber } from '@/lib/text';

/** What a resident logged in the quarter. The card opens their page. */
export function QuarterFigures({ detail }: { detail: QuarterDetail }): ReactNode {
  const { resident, quarter } = detail.resident_quarter;
  return (
    <>
      <Card className="gap-2.5" onPress={() => router.push(`/residents/${resident.id}`)}>
        <RowContent
          title={resident.full_name}
          subtitle={`${quarter.display_name}\n${formatNumber(detail.verified_count)} of ${formatNumber(countEntries(detail))} verified`}
          leading={<Avatar name={resident.full_name} />}
          trailing={<Icon icon={ChevronRight} tone="muted" size={18} />}
        />
        <FigureRow figures={detail} />
      </Card>
      <MissingWeeksBanner weeks={detail.missing_weeks} />
    </>
  );
}
