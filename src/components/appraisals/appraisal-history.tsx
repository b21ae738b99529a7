import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useAccount } from '@/hooks/use-account';
import type { ResidentQuarter } from '@/lib/api/generated/api.schemas';
import {
  canWriteAppraisal,
  getAppraisalPath,
  getSubmittedAppraisal,
} from '@/lib/appraisals/quarters';

import { AppraisalBadge } from './appraisal-badge';
import { AppraisalCard } from './appraisal-card';
import { AppraisalTrend } from './appraisal-trend';

/** One resident's quarters, latest first. The HOD can open those without a submitted appraisal. */
export function AppraisalHistory({ rows }: { rows: readonly ResidentQuarter[] }): ReactNode {
  const { role } = useAccount();
  const writableRows = rows.filter((row) => canWriteAppraisal(role, row));
  const dueNames = rows.filter((row) => row.is_due).map((row) => row.quarter.display_name);
  const cards = rows.flatMap((row) => {
    const appraisal = getSubmittedAppraisal(row);
    return appraisal ? [{ title: row.quarter.display_name, appraisal }] : [];
  });
  return (
    <>
      {writableRows.length > 0 && (
        <ListGroup>
          {writableRows.map((row) => (
            <ListRow
              key={row.quarter.display_name}
              title={row.quarter.display_name}
              trailing={
                <View className="flex-row items-center gap-1">
                  <AppraisalBadge row={row} />
                  <Icon icon={ChevronRight} tone="muted" size={18} />
                </View>
              }
              onPress={() => router.push(getAppraisalPath(row.resident.id, row.quarter))}
            />
          ))}
        </ListGroup>
      )}
      {cards.length > 0 && <AppraisalTrend appraisals={cards.map(({ appraisal }) => appraisal)} />}
      {cards.length === 0 && writableRows.length === 0 && (
        <EmptyState
          icon={ClipboardPen}
          tone="warning"
          title="No appraisals yet"
          message="Each quarter the head of department scores knowledge, skills, attitude, communication and AETCOM. Submitted appraisals appear here."
        />
      )}
      {role !== 'hod' && dueNames.length > 0 && (
        <Banner tone="muted" icon={Clock} message={`Not appraised yet: ${dueNames.join(', ')}`} />
      )}
      {cards.map((card) => (
        <AppraisalCard key={card.appraisal.id} {...card} />
      ))}
    </>
  );
}
