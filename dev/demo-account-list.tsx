import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Banner } from '@/components/ui/banner';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { createSession } from '@/lib/api/generated/auth';
import { signOut, startSession } from '@/lib/session/session-actions';

import demoAccounts from './demo-accounts.json';

const { emails, password } = demoAccounts;

const ACCOUNTS = [
  { label: 'Resident', email: emails.resident },
  { label: 'Resident without a guide', email: emails.unlinked_resident },
  { label: 'Guide', email: emails.guide },
  { label: 'Co-guide', email: emails.co_guide },
  { label: 'Head of department', email: emails.hod },
  { label: 'Admin', email: emails.admin },
  { label: 'Guide in another department', email: emails.other_department_guide },
  { label: 'Faculty awaiting approval', email: emails.applicant },
];

async function switchAccount(email: string): Promise<void> {
  const tokens = await createSession({ email, password });
  await signOut();
  await startSession(tokens);
}

export function DemoAccountList({ onSignedIn }: { onSignedIn: () => void }): ReactNode {
  const mutation = useMutation({ mutationFn: switchAccount, onSuccess: onSignedIn });
  return (
    <>
      {mutation.error && <Banner tone="destructive" message={mutation.error.message} />}
      <ListGroup>
        {ACCOUNTS.map(({ label, email }) => (
          <ListRow
            key={email}
            title={label}
            subtitle={email}
            leading={<Avatar name={email.replace(/@.*/, '')} />}
            disabled={mutation.isPending}
            onPress={() => mutation.mutate(email)}
          />
        ))}
      </ListGroup>
    </>
  );
}
