import type { ReactNode } from 'react';

import { TextFormSheet } from '@/components/ui/form-sheet';
import { useAccount } from '@/hooks/use-account';
import { setPrivacyContact } from '@/lib/api/generated/college';
import { createTitleSchema } from '@/lib/validation';

const contactSchema = createTitleSchema('Enter an email address, phone number or office.');

export function PrivacyContactSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { college } = useAccount();
  return (
    <TextFormSheet
      title="Privacy contact"
      name="privacy_contact"
      schema={contactSchema}
      defaultValue={college?.privacy_contact}
      fieldProps={{
        label: 'Contact',
        hint: 'The privacy notice sends people here with questions about their data.',
        placeholder: 'PG office, pg.office@college.edu',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      submitLabel="Save"
      successMessage="Privacy contact saved"
      onSubmit={(contact) => setPrivacyContact({ privacy_contact: contact })}
      onClose={onClose}
    />
  );
}
