import type { Requirement, RequirementKey, ThesisCategory } from '@/lib/api/generated/api.schemas';

interface RequirementLink {
  path: string;
  /** What the resident does there while the requirement is open. */
  actionLabel?: string;
}

const UPLOAD_CATEGORIES: Partial<Record<RequirementKey, ThesisCategory>> = {
  research_methodology: 'research_methodology_certificate',
  ethics_course: 'ethics_course_certificate',
  bcls: 'bcls_certificate',
  acls: 'acls_certificate',
  research_output: 'poster_presentation',
  final_thesis: 'final_thesis',
  drp_certificate: 'drp_certificate',
};

const RESIDENT_LINKS: Partial<Record<RequirementKey, RequirementLink>> = {
  drp_posting: { path: '/postings', actionLabel: 'Record postings' },
  monthly_sign_offs: { path: '/months', actionLabel: 'See monthly verification' },
  appraisals: { path: '/my-appraisals', actionLabel: 'See appraisals' },
  competencies: { path: '/entries/new', actionLabel: 'Log an entry' },
};

const FACULTY_PATHS: Partial<Record<RequirementKey, (residentId: string) => string>> = {
  drp_posting: (residentId) => `/postings?residentId=${residentId}`,
  monthly_sign_offs: (residentId) => `/months?residentId=${residentId}`,
  appraisals: (residentId) => `/my-appraisals?residentId=${residentId}`,
  competencies: (residentId) => `/competencies?residentId=${residentId}`,
};

/** Returns where `requirement` leads. `residentId` is set when faculty read the checklist. */
export function getRequirementLink(
  { key, state, thesis_item_id: itemId }: Requirement,
  residentId?: string,
): RequirementLink | undefined {
  if (itemId) {
    const actionLabel = state === 'revise' && !residentId ? 'Upload a new version' : undefined;
    return { path: `/thesis-items/${itemId}`, actionLabel };
  }
  if (residentId) {
    const path = FACULTY_PATHS[key]?.(residentId);
    return path ? { path } : undefined;
  }
  const category = UPLOAD_CATEGORIES[key];
  return category
    ? { path: `/thesis-items/new?category=${category}`, actionLabel: 'Upload' }
    : RESIDENT_LINKS[key];
}
