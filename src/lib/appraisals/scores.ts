import type { Appraisal } from '@/lib/api/generated/api.schemas';

const DOMAIN_NAMES = ['knowledge', 'skills', 'attitude', 'communication'] as const;

export const SCORE_NAMES = [...DOMAIN_NAMES, 'aetcom_score'] as const;

export type ScoreName = (typeof SCORE_NAMES)[number];
export type AppraisalScores = Pick<Appraisal, ScoreName>;

export const SCORE_LABELS: Record<ScoreName, string> = {
  knowledge: 'Knowledge',
  skills: 'Skills',
  attitude: 'Attitude',
  communication: 'Communication',
  aetcom_score: 'AETCOM',
};

/** Returns the mean of the four domain scores, or null if one is missing. */
export function calculateDomainMean(scores: AppraisalScores): number | null {
  const domainScores = DOMAIN_NAMES.map((name) => scores[name]).filter((score) => score !== null);
  if (domainScores.length < DOMAIN_NAMES.length) return null;
  return domainScores.reduce((sum, score) => sum + score) / domainScores.length;
}
