import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';

import type { PeopleSearch } from './use-people-search';

export const IMPORT_ROSTER_ACTION = {
  label: 'Import a roster',
  icon: Upload,
  onPress: (): void => router.push('/roster-import'),
};

export function PeopleEmptyState({ search }: { search: PeopleSearch }): ReactNode {
  const searchText = search.text.trim();
  if (searchText) {
    const isFiltered = search.filter !== 'total' || search.departmentId !== '';
    const widenAction = {
      label: 'Search everyone',
      onPress: () => router.setParams({ filter: 'total', departmentId: '' }),
    };
    const clearAction = { label: 'Show everyone', onPress: () => search.setText('') };
    return (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title="Nobody found"
        message={`Nobody in this list matches “${searchText}”.`}
        action={isFiltered ? widenAction : clearAction}
      />
    );
  }
  if (search.filter === 'waiting') {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title="Nobody is waiting"
        message="People who sign up for your college appear here for approval."
      />
    );
  }
  if (search.filter === 'without_guide' && search.counts?.residents) {
    return <EmptyState icon={CircleCheck} tone="success" title="Every resident has a guide" />;
  }
  if (search.filter === 'declined' || search.filter === 'disabled') {
    return <EmptyState icon={Users} tone="muted" title={`Nobody is ${search.filter}`} />;
  }
  return (
    <EmptyState
      icon={Users}
      title="Nobody here yet"
      message="Import your roster, or ask people to sign up in the app."
      action={IMPORT_ROSTER_ACTION}
    />
  );
}
