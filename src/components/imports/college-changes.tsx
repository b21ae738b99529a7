import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState, type ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow, SettingsRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { ImportReport } from '@/lib/api/generated/api.schemas';
import { formatCount, formatNumber } from '@/lib/text';

const SUBTITLE_NAME_COUNT = 2;

interface NameListProps {
  icon: LucideIcon;
  nouns: readonly [singular: string, plural: string];
  names: string[];
}

function NameList({ icon, nouns, names }: NameListProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const title = formatCount(names.length, ...nouns);
  const firstNames = names.slice(0, SUBTITLE_NAME_COUNT).join(', ');
  const remainingCount = names.length - SUBTITLE_NAME_COUNT;
  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        subtitle={
          remainingCount > 0 ? `${firstNames} and ${formatNumber(remainingCount)} more` : firstNames
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet open={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {names.map((name) => (
            <ListRow key={name} title={name} />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

/** The departments and specialties that a roster adds to the college. */
export function CollegeChanges({ report }: { report: ImportReport }): ReactNode {
  const allLists: NameListProps[] = [
    {
      icon: Building2,
      nouns: ['new department', 'new departments'],
      names: report.new_departments,
    },
    { icon: GraduationCap, nouns: ['new specialty', 'new specialties'], names: report.new_courses },
  ];
  const lists = allLists.filter(({ names }) => names.length > 0);
  if (lists.length === 0) return null;
  return (
    <ListGroup>
      {lists.map((list) => (
        <NameList key={list.nouns[0]} {...list} />
      ))}
    </ListGroup>
  );
}
