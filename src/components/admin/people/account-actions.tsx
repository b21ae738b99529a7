import Ban from 'lucide-react-native/icons/ban';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { useAccount } from '@/hooks/use-account';
import { useToastMutation } from '@/hooks/use-toast-mutation';
import type { Person } from '@/lib/api/generated/api.schemas';
import { enablePerson, resendInvitation } from '@/lib/api/generated/people';

import { DisableDialog } from './disable-dialog';

export function AccountActions({ person }: { person: Person }): ReactNode {
  const account = useAccount();
  const [isDisabling, setIsDisabling] = useState(false);
  const enabling = useToastMutation(() => enablePerson(person.id), 'Account enabled');
  const invitation = useToastMutation(() => resendInvitation(person.id), 'Invitation sent');

  if (person.id === account.id) {
    return <Banner message="This is your own account. You can close it from Profile." />;
  }
  if (person.status === 'disabled') {
    return (
      <Button
        label="Enable account"
        icon={UserCheck}
        loading={enabling.isPending}
        onPress={() => enabling.mutate()}
      />
    );
  }
  // An applicant is declined instead, which lets them apply to another college.
  if (person.approved_at === null) return null;
  return (
    <>
      <ListGroup>
        {!person.has_password && (
          <SettingsRow
            icon={Send}
            title="Resend invitation"
            disabled={invitation.isPending}
            onPress={() => invitation.mutate()}
          />
        )}
        <SettingsRow
          icon={Ban}
          tone="destructive"
          title="Disable account"
          onPress={() => setIsDisabling(true)}
        />
      </ListGroup>
      {isDisabling && <DisableDialog person={person} onClose={() => setIsDisabling(false)} />}
    </>
  );
}
