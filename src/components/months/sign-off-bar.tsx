import Signature from 'lucide-react-native/icons/signature';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { Sheet } from '@/components/ui/sheet';
import { useOnline } from '@/hooks/use-online';
import type { Month } from '@/lib/api/generated/api.schemas';
import { formatShortMonth } from '@/lib/dates';
import { describeMonthEntries } from '@/lib/reviews/months';
import { formatCount } from '@/lib/text';

import { SignOffButton } from './sign-off-button';

function SignOffSheet({ months, onClose }: { months: Month[]; onClose: () => void }): ReactNode {
  const [selectedIds, setSelectedIds] = useState(months.map((month) => month.id));

  function setSelected(monthId: string, isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => id !== monthId);
    setSelectedIds(isSelected ? [...otherIds, monthId] : otherIds);
  }

  return (
    <Sheet
      open
      title="Sign off these months?"
      subtitle="Your name and today’s date are printed in each logbook."
      onClose={onClose}
      footer={
        <SignOffButton
          label={`Sign off ${formatCount(selectedIds.length, 'month')}`}
          monthIds={selectedIds}
          onSignedOff={onClose}
        />
      }
    >
      <View className="-mx-2">
        {months.map((month) => (
          <CheckboxRow
            key={month.id}
            title={month.resident_name}
            subtitle={`${formatShortMonth(month.month)} · ${describeMonthEntries(month)}`}
            checked={selectedIds.includes(month.id)}
            onChange={(isChecked) => setSelected(month.id, isChecked)}
            className="rounded-field px-2"
          />
        ))}
      </View>
    </Sheet>
  );
}

/** A footer that signs off `months`, which have nothing left to review, after a confirmation. */
export function SignOffBar({ months }: { months: Month[] }): ReactNode {
  const isOnline = useOnline();
  // A copy, so that a refetch adds no month to the open confirmation.
  const [monthsToConfirm, setMonthsToConfirm] = useState<Month[] | null>(null);
  return (
    <>
      <OfflineNotice feature="Verification" />
      <Button
        icon={Signature}
        label={`Sign off ${formatCount(months.length, 'ready month')}`}
        disabled={!isOnline}
        onPress={() => setMonthsToConfirm(months)}
      />
      {monthsToConfirm && (
        <SignOffSheet months={monthsToConfirm} onClose={() => setMonthsToConfirm(null)} />
      )}
    </>
  );
}
