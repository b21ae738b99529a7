import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Action } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { SectionHeader } from '@/components/ui/section-header';
import { SummarySkeleton } from '@/components/ui/skeleton';
import { useAccount } from '@/hooks/use-account';
import { usePeriods } from '@/hooks/use-periods';
import { getPeriodKind, type PeriodKind } from '@/lib/postings';
import { isRejectedCreation } from '@/lib/sync/overlay';
import type { LocalPeriod } from '@/lib/sync/types';

import { DrpProgressCard } from './drp-progress-card';
import { PERIOD_KINDS } from './period-labels';
import { PeriodRow } from './period-row';

const SECTIONS = [
  {
    kind: 'drp',
    title: 'DRP postings',
    emptyTitle: 'No DRP postings yet',
    guidance: 'Add each district posting to count its days toward the three months.',
  },
  {
    kind: 'rotation',
    title: 'Rotations',
    emptyTitle: 'No rotations yet',
    guidance: 'The units that you rotate through are printed in your logbook.',
  },
  {
    kind: 'leave',
    title: 'Leave',
    emptyTitle: 'No leave recorded',
    guidance: 'You get no reminder for a full week of leave.',
  },
] as const;

function createAddAction(kind: PeriodKind): Action {
  return {
    label: `Add ${PERIOD_KINDS[kind].noun}`,
    onPress: () => router.push({ pathname: '/postings/new', params: { kind } }),
  };
}

interface PeriodSectionProps {
  section: (typeof SECTIONS)[number];
  periods: LocalPeriod[];
}

function PeriodSection({ section, periods }: PeriodSectionProps): ReactNode {
  const isResident = useAccount().role === 'resident';
  const { kind, title, emptyTitle, guidance } = section;
  const { icon, tone } = PERIOD_KINDS[kind];

  function openPeriod({ id, resident_id }: LocalPeriod): void {
    router.push(isResident ? `/postings/${id}` : `/postings/${id}?residentId=${resident_id}`);
  }

  return (
    <>
      {kind === 'drp' && (
        <DrpProgressCard postings={periods.filter((period) => !isRejectedCreation(period))} />
      )}
      <SectionHeader title={title} action={isResident ? createAddAction(kind) : undefined} />
      <ListGroup>
        {periods.length === 0 && (
          <ListRow
            title={emptyTitle}
            subtitle={isResident ? guidance : undefined}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        )}
        {periods.map((period) => (
          <PeriodRow key={period.id} period={period} onPress={() => openPeriod(period)} />
        ))}
      </ListGroup>
    </>
  );
}

/** A resident's DRP progress, postings, rotations and leave. It has no scroll view of its own. */
export function PostingList({ residentId }: { residentId?: string }): ReactNode {
  return (
    <QueryState query={usePeriods(residentId)} skeleton={<SummarySkeleton />}>
      {(periods) =>
        SECTIONS.map((section) => (
          <PeriodSection
            key={section.kind}
            section={section}
            periods={periods.filter((period) => getPeriodKind(period) === section.kind)}
          />
        ))
      }
    </QueryState>
  );
}
