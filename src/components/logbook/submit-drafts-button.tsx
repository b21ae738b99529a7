import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { showSaveToast } from '@/components/entries/save-toast';
import { Button, FloatingButton } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Sheet } from '@/components/ui/sheet';
import { useEntryWrites } from '@/hooks/use-entry-writes';
import { useQueuedAction } from '@/hooks/use-queued-action';
import { describeEntry } from '@/lib/entries/labels';
import type { LocalEntry } from '@/lib/sync/types';
import { formatCount } from '@/lib/text';

interface DraftsProps {
  drafts: readonly LocalEntry[];
}

function SubmitDraftsSheet({ drafts, onClose }: DraftsProps & { onClose: () => void }): ReactNode {
  const { submitEntries } = useEntryWrites();
  const [checkedById, setCheckedById] = useState<Record<string, boolean>>({});
  const selectedDrafts = drafts.filter(({ id }) => checkedById[id] ?? true);
  const submitDrafts = useQueuedAction(async () => {
    const outcome = await submitEntries(selectedDrafts);
    onClose();
    showSaveToast(outcome, selectedDrafts.length);
  });

  return (
    <Sheet
      open
      title="Submit drafts"
      subtitle="A submitted entry can’t be edited unless it is returned."
      onClose={onClose}
      footer={
        <Button
          label={`Submit ${formatCount(selectedDrafts.length, 'draft')}`}
          disabled={selectedDrafts.length === 0}
          onPress={submitDrafts}
        />
      }
    >
      <View>
        {drafts.map((draft) => (
          <CheckboxRow
            key={draft.id}
            title={draft.title}
            subtitle={describeEntry(draft)}
            checked={selectedDrafts.includes(draft)}
            onChange={(checked) => setCheckedById({ ...checkedById, [draft.id]: checked })}
            className="px-0"
          />
        ))}
      </View>
    </Sheet>
  );
}

export function SubmitDraftsButton({ drafts }: DraftsProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FloatingButton label="Submit drafts" icon={Send} onPress={() => setIsOpen(true)} />
      {isOpen && <SubmitDraftsSheet drafts={drafts} onClose={() => setIsOpen(false)} />}
    </>
  );
}
