import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EntryTypeIcon } from '@/components/entries/entry-type-icon';
import { PERIOD_KINDS, getPeriodTitle } from '@/components/postings/period-labels';
import { PeriodIcon } from '@/components/postings/period-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RowContent, type RowContentProps } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { describeEntry } from '@/lib/entries/labels';
import { formatDateSpan, getPeriodKind } from '@/lib/postings';
import { getQueuedFiles } from '@/lib/sync/attachment-files';
import { getSyncStatus, isConflict } from '@/lib/sync/items';
import { NEW_RECORD_REVISION, type QueueItem } from '@/lib/sync/types';

import { SyncBadge } from './sync-badge';

interface UnsyncedCardProps {
  item: QueueItem;
  onRetry: () => void;
  onReview: () => void;
  onKeep: () => void;
  onDiscard: () => void;
}

export function getItemSummary({ kind, record }: QueueItem): RowContentProps {
  return kind === 'entry'
    ? {
        title: record.title,
        subtitle: describeEntry(record),
        leading: <EntryTypeIcon type={record.type} />,
      }
    : {
        title: getPeriodTitle(record),
        subtitle: formatDateSpan(record),
        leading: <PeriodIcon period={record} />,
      };
}

export function getKeepLabel(item: QueueItem): string {
  return item.kind === 'entry' ? 'Keep as new draft' : 'Save my version again';
}

function describeChange(item: QueueItem): string {
  if (item.writes.at(-1)?.action === 'withdraw') return 'To be withdrawn';
  if (item.isRemoved) return 'To be deleted';
  const suffix = getQueuedFiles([item]).length > 0 ? ', with its attachment' : '';
  if (item.record.status === 'submitted') return `To be sent for review${suffix}`;
  if (item.record.revision !== NEW_RECORD_REVISION) return `Edited${suffix}`;
  const noun = item.kind === 'entry' ? 'draft' : PERIOD_KINDS[getPeriodKind(item.record)].noun;
  return `New ${noun}${suffix}`;
}

function describeConflict(item: QueueItem): string {
  return item.isRemoved ? 'It was not removed' : 'What you wrote is still here';
}

/** One record with unsent writes: its state, and what the resident can do about it. */
export function UnsyncedCard({
  item,
  onRetry,
  onReview,
  onKeep,
  onDiscard,
}: UnsyncedCardProps): ReactNode {
  const summary = getItemSummary(item);
  const hasConflict = isConflict(item);
  const editPath = `/${item.kind === 'entry' ? 'entries' : 'postings'}/${item.record.id}/edit`;
  const buttonProps = { size: 'small', variant: 'secondary', className: 'grow' } as const;
  return (
    <Card role="group" aria-label={summary.title} className="gap-2.5">
      <RowContent {...summary} />
      <View className="flex-row items-center gap-2.5">
        <SyncBadge state={getSyncStatus(item)?.state ?? 'unsynced'} />
        <Text variant="secondary" className="flex-1">
          {hasConflict ? describeConflict(item) : describeChange(item)}
        </Text>
      </View>
      {item.rejection && <Banner tone="destructive" message={item.rejection.reason} />}
      {hasConflict && !item.isRemoved && (
        <Button size="small" label={getKeepLabel(item)} onPress={onKeep} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {!hasConflict && <Button {...buttonProps} label="Retry" onPress={onRetry} />}
        {!hasConflict && !item.isRemoved && (
          <Button {...buttonProps} label="Edit" onPress={() => router.push(editPath)} />
        )}
        {hasConflict && !item.isRemoved && (
          <Button {...buttonProps} label="See my version" onPress={onReview} />
        )}
        <Button {...buttonProps} tone="destructive" label="Discard" onPress={onDiscard} />
      </View>
    </Card>
  );
}
