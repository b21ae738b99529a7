import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FacultyDialog } from '@/components/admin/faculty-dialog';
import { Button } from '@/components/ui/button';
import type { Person } from '@/lib/api/generated/api.schemas';
import { linkCoGuide, linkGuide } from '@/lib/api/generated/people';
import { formatCount } from '@/lib/text';

const CO_GUIDE_LINK = {
  fieldLabel: 'Co-guide',
  message: 'A co-guide reads their logbooks and gives feedback, but does not verify.',
  successMessage: 'Co-guide linked',
  sendRequest: linkCoGuide,
};
const GUIDE_LINK = {
  fieldLabel: 'Guide',
  message: 'This replaces any guide they have. Entries awaiting review move to the new guide.',
  successMessage: 'Guide linked',
  sendRequest: linkGuide,
};

interface BulkLinkActionsProps {
  /** Residents of one department. */
  residents: Person[];
  onLinked: () => void;
}

export function BulkLinkActions({ residents, onLinked }: BulkLinkActionsProps): ReactNode {
  const [link, setLink] = useState<typeof GUIDE_LINK | null>(null);
  const department = residents.at(0)?.department;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant="secondary"
        label="Add co-guide"
        disabled={!department}
        onPress={() => setLink(CO_GUIDE_LINK)}
        className="max-w-full grow"
      />
      <Button
        label="Link guide"
        disabled={!department}
        onPress={() => setLink(GUIDE_LINK)}
        className="max-w-full grow"
      />
      {link && department && (
        <FacultyDialog
          title={`Link ${formatCount(residents.length, 'resident')}`}
          message={link.message}
          fieldLabel={link.fieldLabel}
          confirmLabel="Link"
          successMessage={link.successMessage}
          departmentId={department.id}
          onSubmit={async (facultyId) => {
            const residentIds = residents.map(({ id }) => id);
            await link.sendRequest({ resident_ids: residentIds, faculty_id: facultyId });
            onLinked();
          }}
          onClose={() => setLink(null)}
        />
      )}
    </View>
  );
}
