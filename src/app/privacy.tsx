import { useQuery } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/navigation/stack-screen';
import { IconTile } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { ACCOUNT_QUERY } from '@/lib/session/account-query';

const SECTIONS = [
  {
    icon: NotebookText,
    title: 'What is kept, and why',
    text: 'Your college keeps your name, email, mobile number and course details with your entries, uploads, feedback and appraisals, to maintain the logbook that postgraduate training requires. There is no advertising or tracking.',
  },
  {
    icon: Eye,
    title: 'Who sees it',
    text: 'Only you see your drafts. Your guide, co-guides and head of department see the rest of your logbook. Admins see profiles, never logbook content.',
  },
  {
    icon: ShieldCheck,
    title: 'Patients',
    text: 'Leave patients’ names, faces, phone numbers and ID numbers out of entries and uploads. Location and camera details are removed from every photo.',
  },
  {
    icon: Smartphone,
    title: 'On this device',
    text: 'Recent records are kept so that you can work without a signal, and are removed when you sign out. Unsynced items stay until you sign in again and they are sent.',
  },
  {
    icon: Archive,
    title: 'Closing your account',
    text: 'An account that was never approved is erased. Any other is disabled, and your college keeps its records.',
  },
];

export default function PrivacyScreen(): ReactNode {
  // The notice also opens before sign-in, so it only reads the cached account.
  const { data: account } = useQuery({ ...ACCOUNT_QUERY, enabled: false });
  const contact = account?.college?.privacy_contact || 'your college’s postgraduate office';
  const contactSection = {
    icon: Mail,
    title: 'Questions and corrections',
    text: `Contact ${contact}.`,
  };
  return (
    <StackScreen title="Privacy notice">
      <ListGroup>
        {[...SECTIONS, contactSection].map(({ icon, title, text }) => (
          <ListRow key={title} title={title} leading={<IconTile icon={icon} />}>
            <Text tone="muted" selectable>
              {text}
            </Text>
          </ListRow>
        ))}
      </ListGroup>
    </StackScreen>
  );
}
