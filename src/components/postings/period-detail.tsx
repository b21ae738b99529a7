import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/navigation/stack-screen';
import { RejectionBanner } from '@/components/sync/rejection-banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { usePeriods, usePeriodWrites } from '@/hooks/use-periods';
import { useResidentName } from '@/hooks/use-residents';
import { countDays, formatTimestamp } from '@/lib/dates';
import { countElapsedDays, getPeriodKind, getPostingStatus } from '@/lib/postings';
import type { LocalPeriod } from '@/lib/sync/types';
import { showSuccessToast } from '@/lib/toast';

import { PeriodFields } from './period-fields';
import { PERIOD_KINDS, formatDuration, getPeriodTitle } from './period-labels';
import { PeriodBadge } from './period-row';

function PeriodActions({ period }: { period: LocalPeriod }): ReactNode {
  const { deletePeriod } = usePeriodWrites();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { label, noun } = PERIOD_KINDS[getPeriodKind(period)];

  function confirmDeletion(): void {
    deletePeriod(period).then(
      () => {
        showSuccessToast(`${label} deleted`);
        router.dismissTo('/postings');
      },
      (error: Error) => setErrorMessage(error.message),
    );
  }

  return (
    <View className="flex-row gap-2.5">
      <Button
        variant="secondary"
        tone="destructive"
        label="Delete"
        onPress={() => setDialogOpen(true)}
      />
      <Button
        label="Edit"
        icon={Pencil}
        className="flex-1"
        onPress={() => router.push(`/postings/${period.id}/edit`)}
      />
      <ConfirmDialog
        destructive
        open={isDialogOpen}
        title={`Delete this ${noun}?`}
        message="It will be removed from your logbook. This can’t be undone."
        confirmLabel={`Delete ${noun}`}
        error={errorMessage}
        onConfirm={confirmDeletion}
        onCancel={() => setDialogOpen(false)}
      />
    </View>
  );
}

export function PeriodDetail({ period }: { period: LocalPeriod }): ReactNode {
  const isOwner = useAccount().id === period.resident_id;
  const { refetch } = usePeriods(period.resident_id);
  const residentName = useResidentName(period.resident_id);
  const { label, tone } = PERIOD_KINDS[getPeriodKind(period)];
  const elapsedDays = countElapsedDays(period);
  const dayCount = countDays(period.start_date, period.end_date);
  return (
    <StackScreen
      title={label}
      subtitle={residentName}
      actions={<PeriodBadge period={period} />}
      footer={isOwner && <PeriodActions period={period} />}
      onRefresh={refetch}
    >
      <RejectionBanner sync={period.sync} />
      <View>
        <Text role="heading" aria-level={2} variant="title" selectable>
          {getPeriodTitle(period)}
        </Text>
        <Text variant="secondary">{formatDuration(period)}</Text>
      </View>
      {getPostingStatus(period) === 'ongoing' && (
        <Card className="gap-2">
          <Text variant="strong">
            Day {elapsedDays} of {dayCount}
          </Text>
          <ProgressBar label="Days completed" tone={tone} value={elapsedDays} max={dayCount} />
        </Card>
      )}
      <PeriodFields period={period} />
      <Text variant="caption" className="text-center">
        Created {formatTimestamp(period.created_at)}
        {'\n'}
        Last changed {formatTimestamp(period.updated_at)}
      </Text>
    </StackScreen>
  );
}
