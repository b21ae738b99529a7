import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import Link from 'lucide-react-native/icons/link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PrivacyContactSheet } from '@/components/admin/college/privacy-contact-sheet';
import { openPeople } from '@/components/admin/open-people';
import { GradientCard } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { CollegeSetup } from '@/lib/api/generated/api.schemas';
import { mergeClassNames } from '@/lib/class-names';

export function SetupChecklist({ setup }: { setup: CollegeSetup }): ReactNode {
  const [isContactSheetOpen, setIsContactSheetOpen] = useState(false);
  const steps = [
    {
      isDone: setup.has_specialty,
      icon: Building2,
      title: 'Add departments',
      subtitle: 'With the specialties that each offers',
      onPress: () => router.navigate('/college'),
    },
    {
      isDone: setup.has_people,
      icon: Upload,
      title: 'Add faculty and residents',
      subtitle: 'Import a roster, or approve sign-ups',
      onPress: () => router.push('/roster-import'),
    },
    {
      isDone: setup.has_hod,
      icon: Landmark,
      title: 'Appoint heads',
      subtitle: 'They verify months and write appraisals',
      onPress: () => router.navigate('/college'),
    },
    {
      isDone: setup.has_guide_link,
      icon: Link,
      title: 'Link guides',
      subtitle: 'A resident needs one to submit entries',
      onPress: () => openPeople('without_guide'),
    },
    {
      isDone: setup.has_privacy_contact,
      icon: ShieldCheck,
      title: 'Name a privacy contact',
      subtitle: 'Shown in the privacy notice',
      onPress: () => setIsContactSheetOpen(true),
    },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <>
      <GradientCard>
        <View className="gap-1">
          <Text role="heading" variant="heading" tone="white">
            Set up your college
          </Text>
          <Text tone="white">
            {doneCount} of {steps.length} steps done
          </Text>
        </View>
        <View className="flex-row gap-1.5">
          {steps.map(({ title }, index) => (
            <View
              key={title}
              className={mergeClassNames(
                'h-2 flex-1 rounded-full',
                index < doneCount ? 'bg-white' : 'bg-white/20',
              )}
            />
          ))}
        </View>
      </GradientCard>
      <ListGroup>
        {steps.map(({ isDone, ...step }) =>
          isDone ? (
            <SettingsRow
              key={step.title}
              icon={Check}
              tone="success"
              title={step.title}
              value="Done"
            />
          ) : (
            <SettingsRow key={step.title} {...step} />
          ),
        )}
      </ListGroup>
      {isContactSheetOpen && <PrivacyContactSheet onClose={() => setIsContactSheetOpen(false)} />}
    </>
  );
}
