import { useFormContext, useWatch } from 'react-hook-form';

import type { Competency, EntryType } from '@/lib/api/generated/api.schemas';
import {
  findDefaultCompetency,
  getLinkableCompetencies,
  inferEntryType,
  suggestCompetencies,
} from '@/lib/competencies/suggestions';
import { isClinicalType } from '@/lib/entries/entry-types';
import type { EntryValues } from '@/lib/entries/form-values';

export interface ModuleProps {
  competencies: readonly Competency[];
  /** The module as it was when the batch began. */
  initialCompetencies: readonly Competency[];
}

export interface CompetencyLink {
  type: EntryType;
  competency: Competency | undefined;
  options: Competency[];
  suggestions: Competency[];
  setCompetency: (competency: Competency | null) => void;
  setType: (type: EntryType) => void;
}

/** Keeps the form's type, competency and title consistent with each other. */
export function useCompetencyLink({
  competencies,
  initialCompetencies,
}: ModuleProps): CompetencyLink {
  const { control, getValues, setValue, clearErrors } = useFormContext<EntryValues>();
  const [type, competencyId] = useWatch({ control, name: ['type', 'competency_id'] });
  const competency = competencies.find(({ id }) => id === competencyId);

  /** Replaces a title that is empty or was filled in, and keeps one that the user wrote. */
  function fillTitle(title: string): void {
    const currentTitle = getValues('title').trim();
    if (currentTitle === '' || currentTitle === competency?.title) setValue('title', title);
  }

  function setCompetency(nextCompetency: Competency | null): void {
    fillTitle(nextCompetency?.title ?? '');
    setValue('competency_id', nextCompetency?.id ?? null);
    if (isClinicalType(type) && (nextCompetency || competency)) {
      setValue('type', nextCompetency ? inferEntryType(nextCompetency) : 'procedure');
    }
    clearErrors('title');
  }

  function setType(nextType: EntryType): void {
    if (nextType === type) return;
    const keepsChosenCompetency =
      competency !== undefined &&
      competency !== findDefaultCompetency(competencies, type) &&
      getLinkableCompetencies(competencies, nextType).includes(competency);
    if (!keepsChosenCompetency) {
      fillTitle('');
      setValue('competency_id', findDefaultCompetency(competencies, nextType)?.id ?? null);
    }
    setValue('type', nextType);
    clearErrors();
  }

  return {
    type,
    competency,
    options: getLinkableCompetencies(competencies, type),
    suggestions: suggestCompetencies(initialCompetencies, type),
    setCompetency,
    setType,
  };
}
