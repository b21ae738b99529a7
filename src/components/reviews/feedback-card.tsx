import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { RowContent } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Feedback } from '@/lib/api/generated/api.schemas';
import { formatTimestamp } from '@/lib/dates';
import type { Tone } from '@/lib/theme/tones';

function FeedbackSection({ label, text }: { label: string; text: string }): ReactNode {
  if (!text) return null;
  return (
    <View>
      <Text variant="caption" className="font-bold uppercase tracking-[0.5px]">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

interface FeedbackCardProps {
  feedback: Feedback;
  /** What the author did, as in "Dr. Anil Rao verified". */
  verb?: string;
  tone?: Tone;
  /** Shown above the text, such as badges. */
  children?: ReactNode;
}

export function FeedbackCard({
  feedback,
  verb = 'gave feedback',
  tone = 'primary',
  children,
}: FeedbackCardProps): ReactNode {
  return (
    <Card className="gap-2.5">
      <RowContent
        showsFullTitle
        title={`${feedback.faculty_name} ${verb}`}
        subtitle={`${feedback.faculty_role_label}\n${formatTimestamp(feedback.created_at)}`}
        leading={<Avatar name={feedback.faculty_name} tone={tone} />}
        trailing={
          feedback.score && <Badge icon={Star} tone={tone} label={`${feedback.score} / 5`} />
        }
      />
      {children}
      {feedback.comment ? <Text selectable>{feedback.comment}</Text> : null}
      <FeedbackSection label="Strengths" text={feedback.strengths} />
      <FeedbackSection label="Improvements" text={feedback.improvements} />
    </Card>
  );
}
