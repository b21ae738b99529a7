import { ThesisCategory, type ThesisItem } from '@/lib/api/generated/api.schemas';

const CERTIFICATES = 'Certificates';

export const THESIS_CATEGORIES: Record<ThesisCategory, { label: string; section: string }> = {
  synopsis: { label: 'Synopsis', section: 'Synopsis' },
  review: { label: 'Review', section: 'Reviews' },
  ethics_clearance: { label: 'Ethics clearance', section: 'Ethics clearance' },
  paper_presentation: { label: 'Paper presentation', section: 'Paper presentations' },
  poster_presentation: { label: 'Poster presentation', section: 'Poster presentations' },
  publication: { label: 'Publication', section: 'Publications' },
  final_thesis: { label: 'Final thesis', section: 'Final thesis' },
  research_methodology_certificate: {
    label: 'Research methodology certificate',
    section: CERTIFICATES,
  },
  ethics_course_certificate: { label: 'Ethics course certificate', section: CERTIFICATES },
  bcls_certificate: { label: 'BCLS certificate', section: CERTIFICATES },
  acls_certificate: { label: 'ACLS certificate', section: CERTIFICATES },
  drp_certificate: { label: 'DRP completion certificate', section: CERTIFICATES },
};

export const CATEGORY_OPTIONS = Object.values(ThesisCategory).map((value) => ({
  value,
  label: THESIS_CATEGORIES[value].label,
}));

export function isCertificate(category: ThesisCategory | undefined): boolean {
  return category !== undefined && THESIS_CATEGORIES[category].section === CERTIFICATES;
}

/** A certificate is named by its category. Other items need a title of their own. */
export function getDefaultTitle(category: ThesisCategory | undefined): string {
  return category && isCertificate(category) ? THESIS_CATEGORIES[category].label : '';
}

/** Returns the sections that have an item, in the order of the categories. */
export function groupBySection(items: ThesisItem[]): { title: string; items: ThesisItem[] }[] {
  const titles = new Set(Object.values(THESIS_CATEGORIES).map(({ section }) => section));
  return Array.from(titles, (title) => ({
    title,
    items: items.filter(({ category }) => THESIS_CATEGORIES[category].section === title),
  })).filter((section) => section.items.length > 0);
}
