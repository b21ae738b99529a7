import type { z } from 'zod';

import type { feedbackSchema } from '@/lib/validation';

export type FeedbackValues = z.infer<typeof feedbackSchema>;

export const EMPTY_FEEDBACK: FeedbackValues = {
  score: null,
  strengths: '',
  improvements: '',
  comment: '',
};

const SCORE_LABELS = [
  'well below expectation',
  'below expectation',
  'meets expectation',
  'above expectation',
  'outstanding',
];

/** Example: "4, above expectation". */
export function describeScore(score: number): string {
  return `${score}, ${SCORE_LABELS[score - 1]}`;
}

export function hasFeedback({ score, strengths, improvements, comment }: FeedbackValues): boolean {
  return Boolean(score || strengths || improvements || comment);
}
