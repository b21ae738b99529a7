import { router, useFocusEffect } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import History from 'lucide-react-native/icons/history';
import Link from 'lucide-react-native/icons/link';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, type ReactNode } from 'react';

import { openNewEntry } from '@/components/entries/new-entry-action';
import { Banner } from '@/components/ui/banner';
import { useAccount } from '@/hooks/use-account';
import { useEntries } from '@/hooks/use-entries';
import { useEntryAutosave } from '@/hooks/use-entry-autosave';
import { useThesisItems } from '@/hooks/use-thesis-items';
import { formatCount } from '@/lib/text';

/** Says why the resident cannot submit yet. */
export function AccountAlert(): ReactNode {
  const { decline_reason, resident_profile } = useAccount();
  if (resident_profile?.can_submit) return null;
  if (decline_reason) {
    return (
      <Banner
        tone="destructive"
        message={`Your college declined your profile: “${decline_reason}”`}
        action={{ label: 'Edit profile', onPress: () => router.push('/profile-setup') }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={Link}
      message="Awaiting faculty link. You can save drafts meanwhile."
    />
  );
}

export function UnfinishedEntryAlert(): ReactNode {
  const { data: autosave, refetch } = useEntryAutosave();
  useFocusEffect(
    useCallback(() => {
      void refetch();
    }, [refetch]),
  );
  if (!autosave) return null;
  return (
    <Banner
      icon={History}
      message="You have an unfinished entry"
      action={{ label: 'Continue', onPress: () => openNewEntry() }}
    />
  );
}

export function ReturnedEntriesAlert({ entryCount }: { entryCount: number }): ReactNode {
  const [entry] = useEntries({ status: ['returned'] }).data ?? [];
  const isSingle = entryCount === 1;
  const path = isSingle && entry ? `/entries/${entry.id}/edit` : '/logbook?status=returned';
  return (
    <Banner
      tone="warning"
      icon={Undo2}
      message={`${formatCount(entryCount, 'entry was', 'entries were')} returned to you`}
      action={{ label: 'Fix', onPress: () => router.navigate(path) }}
    />
  );
}

export function ThesisRevisionAlert(): ReactNode {
  const items = useThesisItems().data?.filter(({ status }) => status === 'revise') ?? [];
  if (!items[0]) return null;
  const path = items.length === 1 ? `/thesis-items/${items[0].id}` : '/thesis';
  return (
    <Banner
      tone="warning"
      icon={GraduationCap}
      message={`${formatCount(items.length, 'thesis item needs', 'thesis items need')} revision`}
      action={{ label: 'Open', onPress: () => router.navigate(path) }}
    />
  );
}

export function DraftsAlert({ entryCount }: { entryCount: number }): ReactNode {
  const { resident_profile } = useAccount();
  if (entryCount === 0 || !resident_profile?.can_submit) return null;
  return (
    <Banner
      tone="muted"
      icon={PencilLine}
      message={`${formatCount(entryCount, 'draft')} not submitted yet`}
      action={{ label: 'Review', onPress: () => router.navigate('/logbook?status=draft') }}
    />
  );
}
