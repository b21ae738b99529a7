import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SCORE_OPTIONS } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { SCORE_LABELS, SCORE_NAMES, type AppraisalScores } from '@/lib/appraisals/scores';
import { mergeClassNames } from '@/lib/class-names';

/** The five scores of an appraisal, each as a number and a bar of five steps. */
export function ScoreList({ scores }: { scores: AppraisalScores }): ReactNode {
  return (
    <View className="gap-2">
      {SCORE_NAMES.map((name) => {
        const score = scores[name] ?? 0;
        const fillClassName = name === 'aetcom_score' ? 'bg-academic' : 'bg-primary';
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${SCORE_LABELS[name]} ${score} of ${SCORE_OPTIONS.length}`}
            className="flex-row flex-wrap items-center gap-x-3"
          >
            <Text className="grow">{SCORE_LABELS[name]}</Text>
            <View className="ml-auto w-1/2 flex-row items-center gap-1">
              {SCORE_OPTIONS.map(({ value }) => (
                <View
                  key={value}
                  className={mergeClassNames(
                    'h-2 flex-1 rounded-[3px]',
                    value <= score ? fillClassName : 'bg-border',
                  )}
                />
              ))}
              <Text variant="rowTitle" className="min-w-4 text-right">
                {score}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
