import type { FeedbackPhrases } from '@/lib/api/generated/api.schemas';

const MAX_PHRASE_COUNT = 6;

export const CLINICAL_PHRASES: FeedbackPhrases = {
  strengths: ['Sound technique', 'Well prepared', 'Clear notes', 'Good patient communication'],
  improvements: ['Revise the anatomy', 'Anticipate complications', 'Needs more practice'],
  comment: ['Add your findings', 'Check your role', 'Link the right competency', 'Duplicate entry'],
};

export const SESSION_PHRASES: FeedbackPhrases = {
  strengths: ['Well prepared', 'Clear presentation', 'Handled questions well'],
  improvements: ['Read recent evidence', 'Keep to time', 'Involve the audience'],
  comment: ['Add what you learned', 'Check the date', 'Attach your slides', 'Duplicate entry'],
};

/** Returns the first distinct `phrases`, without those that `text` already contains. */
export function suggestPhrases(phrases: readonly string[], text: string): string[] {
  const lowerCasePhrases = phrases.map((phrase) => phrase.toLowerCase());
  return phrases
    .filter((phrase, index) => lowerCasePhrases.indexOf(phrase.toLowerCase()) === index)
    .slice(0, MAX_PHRASE_COUNT)
    .filter((phrase) => !text.toLowerCase().includes(phrase.toLowerCase()));
}

/** Adds `phrase` to `text` as a new sentence. */
export function appendPhrase(text: string, phrase: string): string {
  const previousText = text.trim();
  if (!previousText) return phrase;
  return /[.!?,;:]$/.test(previousText)
    ? `${previousText} ${phrase}`
    : `${previousText}. ${phrase}`;
}
