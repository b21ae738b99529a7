import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/navigation/stack-screen';
import { Badge } from '@/components/ui/badge';
import { Button, type Action } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';

interface StepProps {
  number: number;
  title: string;
  message: string;
}

function Step({ number, title, message, children }: PropsWithChildren<StepProps>): ReactNode {
  return (
    <Card className="flex-row">
      <View className="h-8 w-8 items-center justify-center rounded-full bg-primary">
        <Text variant="strong" tone="inverse" maxFontSizeMultiplier={1.3}>
          {number}
        </Text>
      </View>
      <View className="flex-1 gap-2.5">
        <View className="gap-0.5">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary">{message}</Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

interface ImportInstructionsProps {
  title: string;
  templateMessage: string;
  templateAction: Action & { loading: boolean };
  /** The column headings to show, by the name of their group. */
  columns: Record<string, readonly string[]>;
  confirmationMessage: string;
  onChooseFile: () => void;
}

/** The first screen of a file import. */
export function ImportInstructions(props: ImportInstructionsProps): ReactNode {
  const isOnline = useOnline();
  return (
    <StackScreen
      title={props.title}
      footer={
        <Button
          label="Choose file"
          icon={FileUp}
          disabled={!isOnline}
          onPress={props.onChooseFile}
        />
      }
    >
      <OfflineNotice feature="Importing" />
      <Step number={1} title="Fill in the spreadsheet" message={props.templateMessage}>
        <Button
          {...props.templateAction}
          variant="secondary"
          size="small"
          icon={Download}
          className="self-start"
        />
      </Step>
      <Step
        number={2}
        title="Choose the file"
        message="Excel (.xlsx) or CSV, up to 5 MB and 5,000 rows. The columns can be in any order."
      >
        {Object.entries(props.columns).map(([groupName, headings]) => (
          <View key={groupName} className="gap-1.5">
            <Text variant="label">{groupName}</Text>
            <View className="flex-row flex-wrap gap-1.5">
              {headings.map((heading) => (
                <Badge key={heading} label={heading} tone="muted" />
              ))}
            </View>
          </View>
        ))}
      </Step>
      <Step number={3} title="Check and confirm" message={props.confirmationMessage} />
    </StackScreen>
  );
}
