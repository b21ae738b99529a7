import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { describePerson } from '@/lib/admin/people';
import type { Person, UserRole } from '@/lib/api/generated/api.schemas';
import type { Tone } from '@/lib/theme/tones';

const ROLE_TONES: Record<UserRole, Tone> = {
  resident: 'primary',
  guide: 'academic',
  hod: 'academic',
  admin: 'success',
};

export function PersonAvatar({ person, size }: { person: Person; size?: 'large' }): ReactNode {
  const tone = person.status === 'disabled' ? 'muted' : ROLE_TONES[person.role];
  return <Avatar name={person.full_name} tone={tone} size={size} />;
}

/** The state of `person` that most needs the admin's attention, or else `fallback`. */
export function PersonBadge({
  person,
  fallback,
}: {
  person: Person;
  fallback?: ReactNode;
}): ReactNode {
  if (person.status === 'disabled') return <Badge tone="muted" icon={Ban} label="Disabled" />;
  if (person.decline_reason) return <Badge tone="destructive" icon={Undo2} label="Declined" />;
  if (person.status === 'pending_link') {
    return <Badge tone="warning" icon={Hourglass} label="Waiting" />;
  }
  if (person.course?.guide === null)
    return <Badge tone="destructive" icon={Unlink} label="No guide" />;
  if (!person.has_password) return <Badge tone="primary" icon={Mail} label="Invited" />;
  return person.role === 'hod' ? <Badge tone="academic" label="HOD" /> : fallback;
}

interface PersonRowProps {
  person: Person;
  onPress: () => void;
  selected?: boolean;
  /** For a list whose heading already names the state. */
  hidesBadge?: boolean;
}

export function PersonRow({ person, hidesBadge, ...rowProps }: PersonRowProps): ReactNode {
  const chevron = <Icon icon={ChevronRight} tone="muted" size={18} />;
  return (
    <ListRow
      {...rowProps}
      title={person.full_name}
      subtitle={describePerson(person)}
      leading={<PersonAvatar person={person} />}
      trailing={hidesBadge ? chevron : <PersonBadge person={person} fallback={chevron} />}
    />
  );
}
