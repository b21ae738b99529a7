/**
 * `visitor` has no session, `registrant` no profile, and `applicant` no approval yet. `new_admin`
 * is the only account of a college without departments.
 */
export type Role =
  'visitor' | 'registrant' | 'applicant' | 'resident' | 'guide' | 'hod' | 'admin' | 'new_admin';

export interface Screen {
  /** `{name}` is a value of `get_path_params` in server/dev/screen_routes.py. */
  path: string;
  /** Every role that sees the screen. The accessibility test uses the first. */
  roles: readonly [Role, ...Role[]];
}

const FACULTY = ['hod', 'guide'] as const;
const RESIDENT_AND_FACULTY = ['resident', ...FACULTY] as const;
const ALL_ACCOUNTS = [...RESIDENT_AND_FACULTY, 'admin'] as const;

export const UNKNOWN_PATH = '/no-such-page';

export const SCREENS: readonly Screen[] = [
  { path: '/sign-in', roles: ['visitor'] },
  { path: '/sign-up', roles: ['visitor'] },
  { path: '/verify-code?registrationId={resident}&email=new@example.edu', roles: ['visitor'] },
  { path: '/set-password', roles: ['visitor'] },
  { path: '/new-password?email=new@example.edu', roles: ['visitor'] },
  { path: '/privacy', roles: ['visitor'] },
  { path: UNKNOWN_PATH, roles: ['visitor'] },
  { path: '/profile-setup', roles: ['registrant'] },
  { path: '/dashboard', roles: ['applicant'] },

  { path: '/notifications', roles: ALL_ACCOUNTS },
  { path: '/account/edit', roles: ALL_ACCOUNTS },
  { path: '/account/password', roles: ALL_ACCOUNTS },

  { path: '/home', roles: ['resident'] },
  { path: '/logbook?openEntry={verified_entry}', roles: ['resident'] },
  { path: '/progress?openCompetency={competency}', roles: ['resident'] },
  { path: '/progress?segment=readiness', roles: ['resident'] },
  { path: '/thesis?openItem={thesis_item}', roles: ['resident'] },
  { path: '/profile', roles: ['resident'] },
  { path: '/unsynced', roles: ['resident'] },
  { path: '/entries/new', roles: ['resident'] },
  { path: '/entries/{returned_entry}/edit', roles: ['resident'] },
  { path: '/competencies/{competency}', roles: ['resident'] },
  { path: '/thesis-items/new', roles: ['resident'] },
  { path: '/thesis-items/archive', roles: ['resident'] },
  { path: '/postings', roles: ['resident'] },
  { path: '/postings/new', roles: ['resident'] },
  { path: '/postings/{posting}', roles: ['resident'] },
  { path: '/postings/{posting}/edit', roles: ['resident'] },
  { path: '/months', roles: ['resident'] },
  { path: '/my-appraisals', roles: ['resident'] },
  { path: '/export', roles: ['resident'] },
  { path: '/export/history', roles: ['resident'] },

  { path: '/entries/{verified_entry}', roles: RESIDENT_AND_FACULTY },
  { path: '/thesis-items/{thesis_item}', roles: RESIDENT_AND_FACULTY },
  { path: '/months/{month}', roles: [...FACULTY, 'resident'] },

  { path: '/dashboard?openResident={resident}', roles: FACULTY },
  { path: '/review?openEntry={submitted_entry}', roles: FACULTY },
  { path: '/review?segment=thesis', roles: FACULTY },
  { path: '/monthly?openMonth={month}', roles: FACULTY },
  { path: '/monthly?segment=resident&openResident={resident}', roles: FACULTY },
  { path: '/appraisals?openResident={resident}', roles: FACULTY },
  { path: '/faculty-profile', roles: FACULTY },
  { path: '/reviews/{submitted_entry}', roles: FACULTY },
  { path: '/appraisals/{resident}?year={year}&quarter={quarter}', roles: FACULTY },
  { path: '/residents/{resident}', roles: FACULTY },
  { path: '/residents/{resident}?segment=progress', roles: FACULTY },
  { path: '/residents/{resident}?segment=records', roles: FACULTY },
  { path: '/residents/{resident}?segment=readiness', roles: FACULTY },
  { path: '/entries?residentId={resident}', roles: FACULTY },
  { path: '/competencies?residentId={resident}', roles: FACULTY },
  { path: '/competencies/{competency}?residentId={resident}', roles: FACULTY },
  { path: '/thesis-items?residentId={resident}', roles: FACULTY },
  { path: '/postings?residentId={resident}', roles: FACULTY },
  { path: '/postings/{posting}?residentId={resident}', roles: FACULTY },
  { path: '/months?residentId={resident}', roles: FACULTY },
  { path: '/my-appraisals?residentId={resident}', roles: FACULTY },
  { path: '/export?residentId={resident}', roles: FACULTY },
  { path: '/export/history?residentId={resident}', roles: FACULTY },

  { path: '/overview', roles: ['admin'] },
  { path: '/people', roles: ['admin'] },
  { path: '/people?filter=residents&openPerson={resident}', roles: ['admin'] },
  { path: '/college?openDepartment={department}', roles: ['admin'] },
  { path: '/modules?openModule={specialty}', roles: ['admin'] },
  { path: '/admin-profile', roles: ['admin'] },
  { path: '/admin-log', roles: ['admin'] },
  { path: '/roster-import', roles: ['admin'] },
  { path: '/people/{resident}', roles: ['admin'] },
  { path: '/people/{faculty}', roles: ['admin'] },
  { path: '/people/{resident}/edit', roles: ['admin'] },
  { path: '/departments/{department}', roles: ['admin'] },
  { path: '/modules/{specialty}', roles: ['admin'] },
  { path: '/modules/{specialty}/dataset-import', roles: ['admin'] },
  { path: '/modules/{specialty}/file-import', roles: ['admin'] },
  { path: '/modules/{specialty}/items/new', roles: ['admin'] },
  { path: '/modules/{specialty}/items/{competency}', roles: ['admin'] },

  { path: '/overview', roles: ['new_admin'] },
  { path: '/people', roles: ['new_admin'] },
  { path: '/college', roles: ['new_admin'] },
  { path: '/modules', roles: ['new_admin'] },
  { path: '/admin-log', roles: ['new_admin'] },
];

/** Omits the parameter that opens the detail pane of a wide screen. */
export function getScreenName({ path }: Pick<Screen, 'path'>) {
  return path.replace(/[?&]open.*/, '');
}
