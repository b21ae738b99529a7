import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { ControlledSegmentedField, ControlledTextField } from '@/components/ui/controlled-fields';
import { SCORE_OPTIONS } from '@/components/ui/segmented-control';
import type { FeedbackPhrases } from '@/lib/api/generated/api.schemas';
import { describeScore, type FeedbackValues } from '@/lib/reviews/feedback';
import { appendPhrase, suggestPhrases } from '@/lib/reviews/phrases';

const SINGLE_LINE_LENGTH = 36;

interface PhraseFieldProps {
  control: Control<FeedbackValues>;
  name: keyof FeedbackPhrases;
  label: string;
  placeholder: string;
  autoFocus?: boolean;
  phrases?: FeedbackPhrases;
}

/** A text field with chips that each add a phrase. */
export function PhraseField({ phrases, ...fieldProps }: PhraseFieldProps): ReactNode {
  const { control, name } = fieldProps;
  const { value, onChange } = useController({ control, name }).field;
  const suggestions = suggestPhrases(phrases?.[name] ?? [], value);
  const isSingleLine = value.length <= SINGLE_LINE_LENGTH && !value.includes('\n');
  return (
    <View className="gap-1.5">
      <ControlledTextField
        {...fieldProps}
        multiline
        inputClassName={isSingleLine ? 'min-h-12 web:h-12' : undefined}
      />
      {suggestions.length > 0 && (
        <ChipRow scrollable>
          {suggestions.map((phrase) => (
            <Chip
              key={phrase}
              icon={Plus}
              label={phrase}
              onPress={() => onChange(appendPhrase(value, phrase))}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

interface ScoreFieldProps extends Pick<PhraseFieldProps, 'control'> {
  optional?: boolean;
}

/** A score from 1 to 5, with the meaning of the chosen one. */
export function ScoreField({ control, optional }: ScoreFieldProps): ReactNode {
  const score = useWatch({ control, name: 'score' });
  return (
    <ControlledSegmentedField
      control={control}
      name="score"
      label="Score"
      labelDetail={score ? describeScore(score) : undefined}
      optional={optional}
      options={SCORE_OPTIONS}
    />
  );
}

interface FeedbackFieldsProps extends Pick<PhraseFieldProps, 'control' | 'phrases'> {
  /** For a form that has its ScoreField elsewhere. */
  hidesScore?: boolean;
}

/** The optional score, strengths and improvements of a form with `feedbackSchema`. */
export function FeedbackFields({ control, phrases, hidesScore }: FeedbackFieldsProps): ReactNode {
  return (
    <>
      {!hidesScore && <ScoreField control={control} optional />}
      <PhraseField
        control={control}
        phrases={phrases}
        name="strengths"
        label="Strengths"
        placeholder="What went well"
      />
      <PhraseField
        control={control}
        phrases={phrases}
        name="improvements"
        label="Improvements"
        placeholder="What to work on next"
      />
    </>
  );
}
