/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
export interface AccessToken {
  access: string;
}

export type UserRole = (typeof UserRole)[keyof typeof UserRole];

export const UserRole = {
  resident: 'resident',
  guide: 'guide',
  hod: 'hod',
  admin: 'admin',
} as const;

export type AccountStatus = (typeof AccountStatus)[keyof typeof AccountStatus];

export const AccountStatus = {
  pending_link: 'pending_link',
  active: 'active',
  disabled: 'disabled',
} as const;

export interface College {
  readonly id: string;
  readonly name: string;
  readonly state: string;
  readonly privacy_contact: string;
}

export interface Department {
  readonly id: string;
  readonly name: string;
}

export interface Specialty {
  readonly id: string;
  readonly name: string;
  readonly degree: string;
  readonly display_name: string;
  readonly course_years: number;
}

export interface FacultyMember {
  readonly id: string;
  readonly full_name: string;
  readonly designation: string;
}

/**
 * One resident's course. It queries the HOD and co-guides, so it does not suit a list.
 */
export interface ResidentProfile {
  specialty: Specialty;
  readonly batch_year: number;
  readonly admission_date: string;
  readonly course_end_date: string;
  readonly course_year: number;
  readonly registration_no: string;
  readonly can_submit: boolean;
  guide: FacultyMember | null;
  readonly co_guides: readonly FacultyMember[];
  readonly hod: FacultyMember | null;
}

export interface Account {
  readonly id: string;
  readonly email: string;
  readonly mobile: string;
  readonly role: UserRole;
  readonly status: AccountStatus;
  readonly full_name: string;
  readonly designation: string;
  college: College | null;
  department: Department | null;
  resident_profile: ResidentProfile | null;
  /** @nullable */
  readonly approved_at: string | null;
  readonly decline_reason: string;
  readonly created_at: string;
  readonly updated_at: string;
}

export interface AccountClosure {
  readonly is_erased: boolean;
}

export interface AccountClosureRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  password: string;
}

export interface AdminInvitationRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  full_name: string;
  /**
   * @minLength 1
   * @maxLength 254
   */
  email: string;
}

export interface AdminLogEntry {
  readonly id: string;
  readonly actor_name: string;
  readonly description: string;
  readonly created_at: string;
}

export type AppraisalStatus = (typeof AppraisalStatus)[keyof typeof AppraisalStatus];

export const AppraisalStatus = {
  draft: 'draft',
  submitted: 'submitted',
} as const;

export interface Appraisal {
  readonly id: string;
  resident_id: string;
  hod_id: string;
  readonly hod_name: string;
  readonly year: number;
  readonly quarter: number;
  /** @nullable */
  readonly knowledge: number | null;
  /** @nullable */
  readonly skills: number | null;
  /** @nullable */
  readonly attitude: number | null;
  /** @nullable */
  readonly communication: number | null;
  /** @nullable */
  readonly aetcom_score: number | null;
  readonly remarks: string;
  readonly status: AppraisalStatus;
  /** @nullable */
  readonly submitted_at: string | null;
  readonly created_at: string;
  readonly updated_at: string;
}

export interface ApprovalRequest {
  /** @nullable */
  guide_id?: string | null;
  as_hod?: boolean;
  /** If the person has another `updated_at`, the answer is 409. */
  updated_at?: string;
}

export interface AttachmentRequest {
  mutation_id?: string;
  /**
   * If the record has another revision, the answer is 409.
   * @minimum 1
   * @maximum 2147483647
   */
  revision?: number;
  file: Blob | File;
}

export interface EntryRevisionRequest {
  id: string;
  /**
   * @minimum 1
   * @maximum 2147483647
   */
  revision: number;
}

export interface BulkVerificationRequest {
  mutation_id?: string;
  /** @maxItems 2000 */
  entries: EntryRevisionRequest[];
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  score?: number | null;
}

export type EntryStatus = (typeof EntryStatus)[keyof typeof EntryStatus];

export const EntryStatus = {
  draft: 'draft',
  submitted: 'submitted',
  returned: 'returned',
  verified: 'verified',
} as const;

export interface ChangedEntry {
  readonly id: string;
  readonly title: string;
  readonly activity_date: string;
  readonly status: EntryStatus;
  /** Increases with every change. */
  readonly revision: number;
}

export interface BulkVerificationResult {
  verified_count: number;
  done_month_count: number;
  /** These were left as they are. */
  changed_entries: ChangedEntry[];
}

export interface CalendarMonthCounts {
  total_count: number;
  done_count: number;
  overdue_count: number;
  /** Those that need the user's sign-off. */
  unsigned_count: number;
  month: string;
}

export type CompetencyCategory = (typeof CompetencyCategory)[keyof typeof CompetencyCategory];

export const CompetencyCategory = {
  knowledge: 'knowledge',
  skill: 'skill',
  procedure: 'procedure',
  diagnostic: 'diagnostic',
} as const;

export interface CategoryProgress {
  required: number;
  /** Verified entries. */
  achieved: number;
  /** Submitted entries. */
  pending: number;
  category: CompetencyCategory;
}

export interface CodeVerificationRequest {
  registration_id: string;
  /**
   * @minLength 1
   * @maxLength 6
   */
  code: string;
}

export interface CollegeSetup {
  has_specialty: boolean;
  has_people: boolean;
  has_hod: boolean;
  has_guide_link: boolean;
  has_privacy_contact: boolean;
}

export interface PeopleCounts {
  total: number;
  waiting: number;
  residents: number;
  faculty: number;
  without_guide: number;
  invited: number;
  admins: number;
  declined: number;
  disabled: number;
}

export interface PersonCourse {
  specialty: Specialty;
  readonly batch_year: number;
  readonly admission_date: string;
  readonly course_end_date: string;
  readonly registration_no: string;
  guide: FacultyMember | null;
  readonly co_guides: readonly FacultyMember[];
}

export interface Person {
  readonly id: string;
  readonly full_name: string;
  readonly email: string;
  readonly mobile: string;
  readonly role: UserRole;
  readonly status: AccountStatus;
  readonly designation: string;
  department: Department | null;
  course: PersonCourse | null;
  /** The active residents whom they guide. */
  resident_count: number;
  has_password: boolean;
  readonly decline_reason: string;
  /** @nullable */
  readonly approved_at: string | null;
  readonly created_at: string;
  readonly updated_at: string;
}

export interface CollegeOverview {
  setup: CollegeSetup;
  people_counts: PeopleCounts;
  department_count: number;
  /** The first few. */
  waiting_people: Person[];
  /** The first few. */
  residents_without_guide: Person[];
  departments_without_hod: Department[];
  recent_actions: AdminLogEntry[];
}

export type CountSource = (typeof CountSource)[keyof typeof CountSource];

export const CountSource = {
  curriculum: 'curriculum',
  default: 'default',
  starter: 'starter',
  college: 'college',
} as const;

export interface ProgressCount {
  required: number;
  /** Verified entries. */
  achieved: number;
  /** Submitted entries. */
  pending: number;
}

export interface CompetencyCounts {
  observed: ProgressCount;
  assisted: ProgressCount;
  performed: ProgressCount;
  sessions: ProgressCount;
}

export interface Competency {
  id: string;
  code: string;
  title: string;
  category: CompetencyCategory;
  count_source: CountSource;
  is_active: boolean;
  counts: CompetencyCounts;
  is_complete: boolean;
  /** Linked entries that the user may list. */
  use_count: number;
  /** @nullable */
  last_used_at: string | null;
}

export type WeekStatus = (typeof WeekStatus)[keyof typeof WeekStatus];

export const WeekStatus = {
  logged: 'logged',
  missing: 'missing',
  on_leave: 'on_leave',
  open: 'open',
} as const;

export interface CourseWeek {
  week_start: string;
  /** Entries beyond draft. */
  entry_count: number;
  status: WeekStatus;
}

export interface EntryStatusCounts {
  draft: number;
  submitted: number;
  returned: number;
  verified: number;
}

/**
 * Totals of a module's active items. Each count is capped at its requirement.
 */
export interface ProgressSummary {
  required: number;
  /** Verified entries. */
  achieved: number;
  /** Submitted entries. */
  pending: number;
  percent: number;
  item_count: number;
  complete_item_count: number;
  categories: CategoryProgress[];
}

/**
 * The current week's entries by `activity_date`, drafts included.
 */
export type ResidentDashboardDayCounts = { [key: string]: number };

export interface ResidentDashboard {
  status_counts: EntryStatusCounts;
  /** The current week's entries by `activity_date`, drafts included. */
  day_counts: ResidentDashboardDayCounts;
  /** @nullable */
  next_verification_date: string | null;
  /** Oldest first. */
  weeks: CourseWeek[];
  progress: ProgressSummary;
}

/**
 * A resident in a list. It takes no query if `user` and `specialty` are selected.
 */
export interface ResidentSummary {
  id: string;
  full_name: string;
  status: AccountStatus;
  readonly course_year: number;
  readonly is_enrolled: boolean;
}

export interface OverdueMonth {
  id: string;
  month: string;
}

export interface Quarter {
  year: number;
  number: number;
  display_name: string;
}

export interface ResidentStanding {
  resident: ResidentSummary;
  needs_attention: boolean;
  /** Entries in the user's review queue. */
  pending_entry_count: number;
  pending_thesis_count: number;
  /** Oldest first. */
  overdue_months: OverdueMonth[];
  /** Oldest first. */
  due_quarters: Quarter[];
  /** In the whole course, leave included. */
  missing_week_count: number;
  leave_week_count: number;
  /** Up to 12, oldest first. */
  recent_weeks: CourseWeek[];
}

export interface FacultyDashboard {
  /** Most urgent first. */
  residents: ResidentStanding[];
}

/**
 * Only the key of the user's role has a value.
 */
export interface Dashboard {
  resident: ResidentDashboard | null;
  faculty: FacultyDashboard | null;
}

export interface DeclineRequest {
  /**
   * @minLength 1
   * @maxLength 4000
   */
  reason: string;
}

export interface DepartmentFaculty {
  readonly id: string;
  readonly full_name: string;
  readonly designation: string;
  /** The active residents whom they guide. */
  resident_count: number;
}

export interface DepartmentDetail {
  readonly id: string;
  readonly name: string;
  readonly specialties: readonly Specialty[];
  readonly hod: DepartmentFaculty | null;
  /** Active faculty, with the HOD. */
  faculty: DepartmentFaculty[];
  /** Active residents. */
  resident_count: number;
  /** Accounts of any role and status. */
  person_count: number;
  readonly created_at: string;
  readonly updated_at: string;
}

export interface DepartmentNameRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
}

export type DevicePlatform = (typeof DevicePlatform)[keyof typeof DevicePlatform];

export const DevicePlatform = {
  android: 'android',
  ios: 'ios',
  web: 'web',
} as const;

export interface DeviceTokenRequest {
  /**
   * @minLength 1
   * @maxLength 500
   */
  token: string;
  platform: DevicePlatform;
}

export interface DisableRequest {
  /**
   * The new guide of the person's residents.
   * @nullable
   */
  successor_id?: string | null;
}

export type PostingStatus = (typeof PostingStatus)[keyof typeof PostingStatus];

export const PostingStatus = {
  planned: 'planned',
  ongoing: 'ongoing',
  completed: 'completed',
} as const;

export interface DrpPosting {
  readonly id: string;
  resident_id: string;
  readonly start_date: string;
  readonly end_date: string;
  readonly notes: string;
  status: PostingStatus;
  /** Increases with every change. */
  readonly revision: number;
  readonly created_at: string;
  readonly updated_at: string;
  readonly district: string;
  readonly facility: string;
  readonly supervisor_name: string;
}

export type EntryType = (typeof EntryType)[keyof typeof EntryType];

export const EntryType = {
  case_presentation: 'case_presentation',
  journal_club: 'journal_club',
  seminar: 'seminar',
  grand_rounds: 'grand_rounds',
  teaching: 'teaching',
  procedure: 'procedure',
  diagnostic: 'diagnostic',
} as const;

export type EntryRole = (typeof EntryRole)[keyof typeof EntryRole];

export const EntryRole = {
  observed: 'observed',
  assisted: 'assisted',
  performed: 'performed',
} as const;

/**
 * @nullable
 */
export type Null = null;

export type SupervisionLevel = (typeof SupervisionLevel)[keyof typeof SupervisionLevel];

export const SupervisionLevel = {
  supervised: 'supervised',
  independent: 'independent',
} as const;

export type ParticipationType = (typeof ParticipationType)[keyof typeof ParticipationType];

export const ParticipationType = {
  presented: 'presented',
  attended: 'attended',
} as const;

export interface Entry {
  readonly id: string;
  resident_id: string;
  resident_name: string;
  readonly type: EntryType;
  readonly activity_date: string;
  readonly week_start: string;
  readonly title: string;
  readonly role: EntryRole | Null;
  /** @nullable */
  competency_id: string | null;
  /** @nullable */
  competency_title: string | null;
  readonly patient_ref: string;
  readonly notes: string;
  readonly diagnosis: string;
  readonly supervision_level: SupervisionLevel | Null;
  readonly participation_type: ParticipationType | Null;
  readonly citation: string;
  readonly audience: string;
  /** @nullable */
  readonly attachment_name: string | null;
  /** @nullable */
  readonly attachment_content_type: string | null;
  /** @nullable */
  readonly attachment_size: number | null;
  readonly status: EntryStatus;
  /** Increases with every change. */
  readonly revision: number;
  /** @nullable */
  readonly submitted_at: string | null;
  /** @nullable */
  readonly withdrawn_at: string | null;
  /** @nullable */
  readonly score: number | null;
  /** @nullable */
  readonly verified_at: string | null;
  /** @nullable */
  readonly verified_by: string | null;
  readonly verifier_name: string;
  readonly verifier_designation: string;
  readonly created_at: string;
  readonly updated_at: string;
}

export type EntryAction = (typeof EntryAction)[keyof typeof EntryAction];

export const EntryAction = {
  submitted: 'submitted',
  resubmitted: 'resubmitted',
  verified: 'verified',
  bulk_verified: 'bulk_verified',
  returned: 'returned',
  reopened: 'reopened',
  withdrawn: 'withdrawn',
} as const;

export interface EntryReopeningRequest {
  mutation_id?: string;
  /**
   * The revision that the reviewer saw; any other gives 409.
   * @minimum 1
   * @maximum 2147483647
   */
  revision: number;
  /**
   * @minLength 1
   * @maxLength 4000
   */
  reason: string;
}

export interface EntryReturnRequest {
  mutation_id?: string;
  /**
   * The revision that the reviewer saw; any other gives 409.
   * @minimum 1
   * @maximum 2147483647
   */
  revision: number;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  score?: number | null;
  /** @maxLength 4000 */
  strengths?: string;
  /** @maxLength 4000 */
  improvements?: string;
  /**
   * @minLength 1
   * @maxLength 4000
   */
  comment: string;
}

export interface EntryVerificationRequest {
  mutation_id?: string;
  /**
   * The revision that the reviewer saw; any other gives 409.
   * @minimum 1
   * @maximum 2147483647
   */
  revision: number;
  /**
   * @minimum 1
   * @maximum 5
   */
  score: number;
  /** @maxLength 4000 */
  strengths?: string;
  /** @maxLength 4000 */
  improvements?: string;
  /** @maxLength 4000 */
  comment?: string;
}

export type EntryWriteStatus = (typeof EntryWriteStatus)[keyof typeof EntryWriteStatus];

export const EntryWriteStatus = {
  draft: 'draft',
  submitted: 'submitted',
} as const;

export type ErrorBodyFields = { [key: string]: string };

export interface ErrorBody {
  code: string;
  message: string;
  fields: ErrorBodyFields;
}

export type RequirementKey = (typeof RequirementKey)[keyof typeof RequirementKey];

export const RequirementKey = {
  research_methodology: 'research_methodology',
  ethics_course: 'ethics_course',
  bcls: 'bcls',
  acls: 'acls',
  research_output: 'research_output',
  final_thesis: 'final_thesis',
  drp_posting: 'drp_posting',
  drp_certificate: 'drp_certificate',
  monthly_sign_offs: 'monthly_sign_offs',
  appraisals: 'appraisals',
  competencies: 'competencies',
} as const;

export type RequirementState = (typeof RequirementState)[keyof typeof RequirementState];

export const RequirementState = {
  met: 'met',
  awaiting_review: 'awaiting_review',
  revise: 'revise',
  in_progress: 'in_progress',
  not_started: 'not_started',
} as const;

export interface Requirement {
  key: RequirementKey;
  title: string;
  state: RequirementState;
  evidence: string;
  /** @nullable */
  thesis_item_id: string | null;
}

export type PaceStatus = (typeof PaceStatus)[keyof typeof PaceStatus];

export const PaceStatus = {
  ahead: 'ahead',
  on_track: 'on_track',
  behind: 'behind',
} as const;

export interface LaggingItem {
  competency_id: string;
  title: string;
  required_count: number;
  expected_count: number;
  achieved_count: number;
  shortfall: number;
}

export interface Pace {
  status: PaceStatus;
  elapsed_percent: number;
  achieved_percent: number;
  /** Largest shortfall first. */
  lagging_items: LaggingItem[];
}

export interface ExamReadiness {
  is_ready: boolean;
  met_count: number;
  course_end_date: string;
  requirements: Requirement[];
  /** Null without a competency module. */
  pace: Pace | null;
}

export type ExportSection = (typeof ExportSection)[keyof typeof ExportSection];

export const ExportSection = {
  summary: 'summary',
  postings: 'postings',
  academic_sessions: 'academic_sessions',
  procedures: 'procedures',
  teaching: 'teaching',
  thesis: 'thesis',
  appraisals: 'appraisals',
  sign_offs: 'sign_offs',
} as const;

/**
 * The query parameter with which faculty select one resident's records.
 */
export interface ExportOptionsRequest {
  resident_id?: string;
  start_date?: string;
  end_date?: string;
  /**
   * @minItems 1
   * @maxItems 8
   */
  sections?: ExportSection[];
}

/**
 * The number of records in each section.
 */
export type ExportPreviewSectionCounts = { [key: string]: number };

export interface ExportPreview {
  resident_name: string;
  admission_date: string;
  course_year: number;
  /** The number of records in each section. */
  section_counts: ExportPreviewSectionCounts;
  submitted_count: number;
  returned_count: number;
  draft_count: number;
}

export interface FacultyLinkRequest {
  /**
   * @minItems 1
   * @maxItems 500
   */
  resident_ids: string[];
  faculty_id: string;
}

export type FeedbackTarget = (typeof FeedbackTarget)[keyof typeof FeedbackTarget];

export const FeedbackTarget = {
  entry: 'entry',
  thesis_item: 'thesis_item',
} as const;

export type ThesisStatus = (typeof ThesisStatus)[keyof typeof ThesisStatus];

export const ThesisStatus = {
  uploaded: 'uploaded',
  under_review: 'under_review',
  accepted: 'accepted',
  revise: 'revise',
} as const;

export interface Feedback {
  readonly id: string;
  target_type: FeedbackTarget;
  target_id: string;
  /** @nullable */
  readonly thesis_version: number | null;
  readonly thesis_decision: ThesisStatus | Null;
  faculty_id: string;
  readonly faculty_name: string;
  readonly faculty_role_label: string;
  /** @nullable */
  readonly score: number | null;
  readonly strengths: string;
  readonly improvements: string;
  readonly comment: string;
  readonly created_at: string;
  readonly updated_at: string;
}

export interface FeedbackPhrases {
  strengths: string[];
  improvements: string[];
  comment: string[];
}

export interface FileImportRequest {
  /** If false, the response is a preview and nothing is saved. */
  is_confirmed?: boolean;
  /** A CSV or XLSX file. */
  file: Blob | File;
}

export interface Health {
  status: string;
}

export interface HodAppointmentRequest {
  faculty_id: string;
}

export type ImportOutcome = (typeof ImportOutcome)[keyof typeof ImportOutcome];

export const ImportOutcome = {
  added: 'added',
  updated: 'updated',
  unchanged: 'unchanged',
  kept: 'kept',
  error: 'error',
} as const;

export interface ImportRow {
  /** Empty for a row of the bundled dataset. */
  location: string;
  title: string;
  detail: string;
  outcome: ImportOutcome;
  messages: string[];
}

export interface ImportReport {
  rows: ImportRow[];
  notices: string[];
  new_departments: string[];
  new_courses: string[];
}

export interface ImportRequest {
  /** If false, the response is a preview and nothing is saved. */
  is_confirmed?: boolean;
}

export interface ItemCountsBySource {
  curriculum: number;
  default: number;
  starter: number;
  college: number;
}

export interface LogbookExport {
  readonly id: string;
  readonly exporter_name: string;
  readonly start_date: string;
  readonly end_date: string;
  readonly entry_count: number;
  readonly sha256: string;
  readonly authenticity_url: string;
  /** @nullable */
  readonly revoked_at: string | null;
  readonly created_at: string;
  readonly updated_at: string;
}

export interface MarkAllReadRequest {
  /** Notifications that were created later stay unread. */
  created_until?: string;
}

/**
 * Needs `linked_item_ids` in its context.
 */
export interface ModuleItem {
  readonly id: string;
  readonly code: string;
  readonly title: string;
  readonly category: CompetencyCategory;
  readonly required_observed: number;
  readonly required_assisted: number;
  readonly required_performed: number;
  readonly required_sessions: number;
  readonly is_active: boolean;
  readonly count_source: CountSource;
  readonly has_entries: boolean;
  readonly created_at: string;
  readonly updated_at: string;
}

export interface Module {
  specialty: Specialty;
  items: ModuleItem[];
}

export interface ModuleFileImportRequest {
  /** If false, the response is a preview and nothing is saved. */
  is_confirmed?: boolean;
  /** A CSV or XLSX file. */
  file: Blob | File;
  /** Whether rows overwrite items that were edited in the app. */
  replaces_edits?: boolean;
}

export interface ModuleProgress {
  summary: ProgressSummary;
  results: Competency[];
}

export interface ModuleSummary {
  specialty: Specialty;
  active_item_counts: ItemCountsBySource;
}

export type MonthStatus = (typeof MonthStatus)[keyof typeof MonthStatus];

export const MonthStatus = {
  pending: 'pending',
  done: 'done',
} as const;

export interface Month {
  readonly id: string;
  resident_id: string;
  resident_name: string;
  /** The first day of the month. */
  readonly month: string;
  readonly status: MonthStatus;
  /** @nullable */
  readonly pending_since: string | null;
  is_overdue: boolean;
  /** @nullable */
  readonly done_at: string | null;
  /** @nullable */
  hod_id: string | null;
  readonly hod_name: string;
  /** @nullable */
  readonly guide_signed_off_at: string | null;
  readonly guide_name: string;
  needs_my_sign_off: boolean;
  submitted_count: number;
  returned_count: number;
  verified_count: number;
  readonly created_at: string;
  readonly updated_at: string;
}

export type MonthAction = (typeof MonthAction)[keyof typeof MonthAction];

export const MonthAction = {
  verified: 'verified',
  guide_signed_off: 'guide_signed_off',
  reopened: 'reopened',
} as const;

export interface MonthActivity {
  clinical_count: number;
  academic_count: number;
  teaching_count: number;
  verified_count: number;
  /**
   * Of the entries with a score.
   * @nullable
   */
  mean_score: number | null;
  month: string;
}

export interface MonthEvent {
  readonly id: string;
  readonly action: MonthAction;
  actor_id: string;
  readonly actor_name: string;
  readonly created_at: string;
}

export interface MonthDetail {
  clinical_count: number;
  academic_count: number;
  teaching_count: number;
  verified_count: number;
  /**
   * Of the entries with a score.
   * @nullable
   */
  mean_score: number | null;
  verification: Month;
  /** The resident's present guide. */
  guide: FacultyMember | null;
  missing_weeks: CourseWeek[];
  history: MonthEvent[];
}

export interface MonthSignOffRequest {
  /** @maxItems 2000 */
  ids: string[];
}

export interface UnreviewedMonth {
  id: string;
  month: string;
  resident_name: string;
}

export interface MonthSignOffResult {
  signed_off_count: number;
  /** These have submitted entries, and were left as they are. */
  unreviewed_months: UnreviewedMonth[];
}

export interface ResidentMonthCounts {
  total_count: number;
  done_count: number;
  overdue_count: number;
  /** Those that need the user's sign-off. */
  unsigned_count: number;
  resident_id: string;
  resident_name: string;
}

export interface MonthSummary {
  months: CalendarMonthCounts[];
  residents: ResidentMonthCounts[];
  /**
   * Null after the course, and in a summary of several residents.
   * @nullable
   */
  next_verification_date: string | null;
}

/**
 * A draft may lack scores. The status `submitted` needs all five, and is final.
 */
export interface NewAppraisalRequest {
  mutation_id?: string;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  knowledge?: number | null;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  skills?: number | null;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  attitude?: number | null;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  communication?: number | null;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  aetcom_score?: number | null;
  /** @maxLength 4000 */
  remarks?: string;
  status?: AppraisalStatus;
  resident_id: string;
  /**
   * @minimum 2000
   * @maximum 2100
   */
  year: number;
  /**
   * @minimum 1
   * @maximum 4
   */
  quarter: number;
}

export interface NewDepartmentRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  name: string;
  /** @maxItems 20 */
  specialty_ids?: string[];
}

export interface NewDrpPostingRequest {
  mutation_id?: string;
  start_date: string;
  end_date: string;
  /** @maxLength 4000 */
  notes?: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  district: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  facility: string;
  /** @maxLength 200 */
  supervisor_name?: string;
  id?: string;
}

export interface NewEntryRequest {
  mutation_id?: string;
  type: EntryType;
  activity_date: string;
  /** @maxLength 200 */
  title?: string;
  role?: EntryRole | Null;
  /** @nullable */
  competency_id?: string | null;
  /** @maxLength 200 */
  patient_ref?: string;
  /** @maxLength 4000 */
  notes?: string;
  /** @maxLength 200 */
  diagnosis?: string;
  supervision_level?: SupervisionLevel | Null;
  participation_type?: ParticipationType | Null;
  /** @maxLength 4000 */
  citation?: string;
  /** @maxLength 200 */
  audience?: string;
  /** `submitted` also submits the entry. `draft` leaves its status unchanged. */
  status?: EntryWriteStatus;
  id?: string;
}

export interface NewFeedbackRequest {
  mutation_id?: string;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  score?: number | null;
  /** @maxLength 4000 */
  strengths?: string;
  /** @maxLength 4000 */
  improvements?: string;
  /** @maxLength 4000 */
  comment?: string;
  target_type: FeedbackTarget;
  target_id: string;
  /**
   * If the thesis item has a later version, the answer is 409.
   * @minimum 1
   * @maximum 2147483647
   */
  thesis_version?: number;
}

export interface NewModuleItemRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  title: string;
  category: CompetencyCategory;
  /**
   * @minimum 0
   * @maximum 9999
   */
  required_observed?: number;
  /**
   * @minimum 0
   * @maximum 9999
   */
  required_assisted?: number;
  /**
   * @minimum 0
   * @maximum 9999
   */
  required_performed?: number;
  /**
   * @minimum 0
   * @maximum 9999
   */
  required_sessions?: number;
  is_active?: boolean;
  /**
   * Generated if empty.
   * @maxLength 40
   */
  code?: string;
}

export type RotationKind = (typeof RotationKind)[keyof typeof RotationKind];

export const RotationKind = {
  rotation: 'rotation',
  leave: 'leave',
} as const;

export interface NewRotationRequest {
  mutation_id?: string;
  start_date: string;
  end_date: string;
  /** @maxLength 4000 */
  notes?: string;
  kind: RotationKind;
  /**
   * The unit of a rotation, or the type of leave.
   * @maxLength 200
   */
  unit?: string;
  id?: string;
}

export type ThesisCategory = (typeof ThesisCategory)[keyof typeof ThesisCategory];

export const ThesisCategory = {
  synopsis: 'synopsis',
  review: 'review',
  ethics_clearance: 'ethics_clearance',
  paper_presentation: 'paper_presentation',
  poster_presentation: 'poster_presentation',
  publication: 'publication',
  final_thesis: 'final_thesis',
  research_methodology_certificate: 'research_methodology_certificate',
  ethics_course_certificate: 'ethics_course_certificate',
  bcls_certificate: 'bcls_certificate',
  acls_certificate: 'acls_certificate',
  drp_certificate: 'drp_certificate',
} as const;

/**
 * An item comes with its first file, so that an interrupted upload leaves nothing.
 */
export interface NewThesisItemRequest {
  category: ThesisCategory;
  /**
   * @minLength 1
   * @maxLength 200
   */
  title: string;
  mutation_id?: string;
  file: Blob | File;
}

export interface NewThesisVersionRequest {
  mutation_id?: string;
  file: Blob | File;
}

export type NotificationKind = (typeof NotificationKind)[keyof typeof NotificationKind];

export const NotificationKind = {
  account: 'account',
  entry_verified: 'entry_verified',
  entry_returned: 'entry_returned',
  feedback: 'feedback',
  thesis: 'thesis',
  month_verified: 'month_verified',
  appraisal_submitted: 'appraisal_submitted',
  month_overdue: 'month_overdue',
  appraisal_due: 'appraisal_due',
  faculty_summary: 'faculty_summary',
  weekly_reminder: 'weekly_reminder',
} as const;

export interface Notification {
  readonly id: string;
  readonly kind: NotificationKind;
  readonly title: string;
  readonly body: string;
  /** The app route to open. */
  readonly path: string;
  readonly read: boolean;
  readonly created_at: string;
  readonly updated_at: string;
}

export interface PaginatedAdminLogEntryList {
  results: AdminLogEntry[];
  /** @nullable */
  next: string | null;
}

export interface PaginatedAppraisalList {
  results: Appraisal[];
  /** @nullable */
  next: string | null;
}

export interface PaginatedEntryList {
  results: Entry[];
  /** @nullable */
  next: string | null;
}

export interface PaginatedFeedbackList {
  results: Feedback[];
  /** @nullable */
  next: string | null;
}

export interface PaginatedLogbookExportList {
  results: LogbookExport[];
  /** @nullable */
  next: string | null;
}

export interface PaginatedMonthList {
  results: Month[];
  /** @nullable */
  next: string | null;
}

export interface PaginatedNotificationList {
  results: Notification[];
  /** @nullable */
  next: string | null;
}

export interface PaginatedPersonList {
  results: Person[];
  /** @nullable */
  next: string | null;
}

export interface ReviewItem {
  entry: Entry;
  course_year: number;
  /** False for a co-guide. */
  can_decide: boolean;
  /** The resident's verified entries with this entry's competency and role. */
  achieved_count: number;
  required_count: number;
  /** Why the entry was last returned, if it was. */
  return_comment: string;
}

export interface PaginatedReviewItemList {
  results: ReviewItem[];
  /** @nullable */
  next: string | null;
}

export interface ThesisVersion {
  readonly id: string;
  readonly number: number;
  readonly file_name: string;
  readonly content_type: string;
  /** In bytes. */
  readonly size: number;
  readonly created_at: string;
  readonly updated_at: string;
}

export interface ThesisItem {
  readonly id: string;
  readonly resident_id: string;
  readonly resident_name: string;
  readonly category: ThesisCategory;
  readonly title: string;
  /** The latest version's number. */
  readonly version: number;
  /** Newest first. */
  readonly versions: readonly ThesisVersion[];
  readonly status: ThesisStatus;
  readonly archived: boolean;
  /** Increases with every edit, version and decision. */
  readonly revision: number;
  /**
   * When the latest version was accepted or sent back.
   * @nullable
   */
  readonly decided_at: string | null;
  readonly decided_by_name: string;
  readonly decision_comment: string;
  readonly uploaded_at: string;
  readonly created_at: string;
  readonly updated_at: string;
}

export interface PaginatedThesisItemList {
  results: ThesisItem[];
  /** @nullable */
  next: string | null;
}

export interface PasswordChangeRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  current_password: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  password: string;
}

export interface PasswordResetCodeRequest {
  /**
   * @minLength 1
   * @maxLength 254
   */
  email: string;
}

export interface PasswordResetRequest {
  /**
   * @minLength 1
   * @maxLength 254
   */
  email: string;
  /**
   * @minLength 1
   * @maxLength 6
   */
  code: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  password: string;
}

/**
 * A draft may lack scores. The status `submitted` needs all five, and is final.
 */
export interface PatchedAppraisalContentRequest {
  mutation_id?: string;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  knowledge?: number | null;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  skills?: number | null;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  attitude?: number | null;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  communication?: number | null;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  aetcom_score?: number | null;
  /** @maxLength 4000 */
  remarks?: string;
  status?: AppraisalStatus;
}

export interface PatchedDrpPostingUpdateRequest {
  mutation_id?: string;
  /**
   * If the record has another revision, the answer is 409.
   * @minimum 1
   * @maximum 2147483647
   */
  revision?: number;
  start_date?: string;
  end_date?: string;
  /** @maxLength 4000 */
  notes?: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  district?: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  facility?: string;
  /** @maxLength 200 */
  supervisor_name?: string;
}

export interface PatchedEntryUpdateRequest {
  mutation_id?: string;
  /**
   * If the record has another revision, the answer is 409.
   * @minimum 1
   * @maximum 2147483647
   */
  revision?: number;
  type?: EntryType;
  activity_date?: string;
  /** @maxLength 200 */
  title?: string;
  role?: EntryRole | Null;
  /** @nullable */
  competency_id?: string | null;
  /** @maxLength 200 */
  patient_ref?: string;
  /** @maxLength 4000 */
  notes?: string;
  /** @maxLength 200 */
  diagnosis?: string;
  supervision_level?: SupervisionLevel | Null;
  participation_type?: ParticipationType | Null;
  /** @maxLength 4000 */
  citation?: string;
  /** @maxLength 200 */
  audience?: string;
  /** `submitted` also submits the entry. `draft` leaves its status unchanged. */
  status?: EntryWriteStatus;
}

export interface PatchedModuleItemUpdateRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  title?: string;
  category?: CompetencyCategory;
  /**
   * @minimum 0
   * @maximum 9999
   */
  required_observed?: number;
  /**
   * @minimum 0
   * @maximum 9999
   */
  required_assisted?: number;
  /**
   * @minimum 0
   * @maximum 9999
   */
  required_performed?: number;
  /**
   * @minimum 0
   * @maximum 9999
   */
  required_sessions?: number;
  is_active?: boolean;
}

export interface PatchedNotificationUpdateRequest {
  read?: boolean;
}

export interface PatchedPersonCorrectionRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  full_name?: string;
  /**
   * Can change only until the person sets a password.
   * @minLength 1
   * @maxLength 254
   */
  email?: string;
  mobile?: string;
  /** @maxLength 200 */
  designation?: string;
  department_id?: string;
  specialty_id?: string;
  /**
   * @minimum 2023
   * @maximum 2100
   */
  batch_year?: number;
  admission_date?: string;
  course_end_date?: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  registration_no?: string;
}

export interface PatchedRotationUpdateRequest {
  mutation_id?: string;
  /**
   * If the record has another revision, the answer is 409.
   * @minimum 1
   * @maximum 2147483647
   */
  revision?: number;
  start_date?: string;
  end_date?: string;
  /** @maxLength 4000 */
  notes?: string;
  kind?: RotationKind;
  /**
   * The unit of a rotation, or the type of leave.
   * @maxLength 200
   */
  unit?: string;
}

export interface PatchedThesisItemContentRequest {
  category?: ThesisCategory;
  /**
   * @minLength 1
   * @maxLength 200
   */
  title?: string;
}

export interface PrivacyContactRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  privacy_contact: string;
}

/**
 * The required fields depend on the user's role, and on whether the account is approved.
 */
export interface ProfileRequest {
  /**
   * @minLength 1
   * @maxLength 200
   */
  full_name: string;
  /** @minLength 1 */
  mobile?: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  designation?: string;
  college_id?: string;
  department_id?: string;
  specialty_id?: string;
  /**
   * @minimum 2023
   * @maximum 2100
   */
  batch_year?: number;
  admission_date?: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  registration_no?: string;
}

export interface PushAcknowledgementRequest {
  /** @maxItems 20 */
  notification_ids: string[];
}

export interface QuarterOption {
  quarter: Quarter;
  due_count: number;
}

export interface ResidentQuarter {
  resident: ResidentSummary;
  quarter: Quarter;
  /** Only the HOD receives a draft. */
  appraisal: Appraisal | null;
  is_due: boolean;
}

export interface QuarterAppraisals {
  quarter: Quarter;
  /** Every begun quarter, latest first. */
  options: QuarterOption[];
  results: ResidentQuarter[];
}

export interface QuarterDetail {
  clinical_count: number;
  academic_count: number;
  teaching_count: number;
  verified_count: number;
  /**
   * Of the entries with a score.
   * @nullable
   */
  mean_score: number | null;
  resident_quarter: ResidentQuarter;
  /** The latest submitted appraisal of an earlier quarter. */
  previous_appraisal: Appraisal | null;
  /** Most recent first. */
  missing_weeks: CourseWeek[];
}

export interface QueueMonth {
  month: string;
  entry_count: number;
}

export interface QueueResident {
  resident_id: string;
  resident_name: string;
  entry_count: number;
}

export interface QueueType {
  type: EntryType;
  entry_count: number;
}

export interface QueueSummary {
  /** The entries that match the filters. */
  entry_count: number;
  /** Those of them that the user can verify. */
  decision_count: number;
  residents: QueueResident[];
  types: QueueType[];
  months: QueueMonth[];
}

export interface RecordMutationRequest {
  mutation_id?: string;
  /**
   * If the record has another revision, the answer is 409.
   * @minimum 1
   * @maximum 2147483647
   */
  revision?: number;
}

export interface RefreshTokenRequest {
  /** @minLength 1 */
  refresh: string;
}

export interface Registration {
  registration_id: string;
}

export interface RegistrationRequest {
  registration_id: string;
}

export interface ResidentAppraisals {
  resident: ResidentSummary;
  /** Latest first. */
  results: ResidentQuarter[];
}

export interface ResidentMoveRequest {
  successor_id: string;
}

export interface ResidentOverview {
  clinical_count: number;
  academic_count: number;
  teaching_count: number;
  verified_count: number;
  /**
   * Of the entries with a score.
   * @nullable
   */
  mean_score: number | null;
  standing: ResidentStanding;
  profile: ResidentProfile;
  /** Oldest first. */
  weeks: CourseWeek[];
  /** Oldest first. */
  activity: MonthActivity[];
  verified_month_count: number;
  submitted_appraisal_count: number;
  thesis_item_count: number;
  /** Days of DRP served so far. */
  drp_day_count: number;
}

export interface Rotation {
  readonly id: string;
  resident_id: string;
  readonly start_date: string;
  readonly end_date: string;
  readonly notes: string;
  status: PostingStatus;
  /** Increases with every change. */
  readonly revision: number;
  readonly created_at: string;
  readonly updated_at: string;
  readonly kind: RotationKind;
  readonly unit: string;
}

export interface SignInRequest {
  /**
   * @minLength 1
   * @maxLength 254
   */
  email: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  password: string;
}

export type SignUpRole = (typeof SignUpRole)[keyof typeof SignUpRole];

export const SignUpRole = {
  resident: 'resident',
  faculty: 'faculty',
} as const;

export interface SignUpRequest {
  /**
   * @minLength 1
   * @maxLength 254
   */
  email: string;
  /** @minLength 1 */
  mobile: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  password: string;
  role: SignUpRole;
}

export interface ThesisAcceptanceRequest {
  mutation_id?: string;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  score?: number | null;
  /** @maxLength 4000 */
  strengths?: string;
  /** @maxLength 4000 */
  improvements?: string;
  /** @maxLength 4000 */
  comment?: string;
  /**
   * The revision that the reviewer saw.
   * @minimum 1
   * @maximum 2147483647
   */
  revision: number;
}

export interface ThesisItemDetail {
  readonly id: string;
  readonly resident_id: string;
  readonly resident_name: string;
  readonly category: ThesisCategory;
  readonly title: string;
  /** The latest version's number. */
  readonly version: number;
  /** Newest first. */
  readonly versions: readonly ThesisVersion[];
  readonly status: ThesisStatus;
  readonly archived: boolean;
  /** Increases with every edit, version and decision. */
  readonly revision: number;
  /**
   * When the latest version was accepted or sent back.
   * @nullable
   */
  readonly decided_at: string | null;
  readonly decided_by_name: string;
  readonly decision_comment: string;
  readonly uploaded_at: string;
  readonly created_at: string;
  readonly updated_at: string;
  readonly can_decide: boolean;
}

export interface ThesisRevisionRequest {
  mutation_id?: string;
  /**
   * @minimum 1
   * @maximum 5
   * @nullable
   */
  score?: number | null;
  /** @maxLength 4000 */
  strengths?: string;
  /** @maxLength 4000 */
  improvements?: string;
  /**
   * @minLength 1
   * @maxLength 4000
   */
  comment: string;
  /**
   * The revision that the reviewer saw.
   * @minimum 1
   * @maximum 2147483647
   */
  revision: number;
}

export interface ThreadItem {
  id: string;
  /** Null for feedback without a decision. */
  action: EntryAction | Null;
  actor_name: string;
  actor_role_label: string;
  reason: string;
  feedback: Feedback | null;
  created_at: string;
}

export interface TokenPair {
  access: string;
  refresh: string;
  user_id: string;
}

export interface UnreadCount {
  unread_count: number;
}

export interface UnreadyResidents {
  resident_ids: string[];
}

export type ListAdminLogParams = {
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  page_size?: number;
  /** @maxLength 200 */
  search?: string;
};

export type ListAppraisalsParams = {
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  page_size?: number;
  /**
   * @minimum 1
   * @maximum 4
   */
  quarter?: number;
  resident_id?: string;
  /**
   * @minimum 2000
   * @maximum 2100
   */
  year?: number;
};

export type GetQuarterAppraisalsParams = {
  /**
   * @minimum 1
   * @maximum 4
   */
  quarter?: number;
  /**
   * @minimum 2000
   * @maximum 2100
   */
  year?: number;
};

export type GetResidentAppraisalsParams = {
  resident_id?: string;
};

export type ListCompetenciesParams = {
  resident_id?: string;
};

export type ListDrpPostingsParams = {
  resident_id?: string;
};

export type DeleteDrpPostingParams = {
  mutation_id?: string;
  /**
   * If the record has another revision, the answer is 409.
   * @minimum 1
   * @maximum 2147483647
   */
  revision?: number;
};

export type ListEntriesParams = {
  competency_id?: string;
  cursor?: string;
  end_date?: string;
  /** @minLength 1 */
  ordering?: ListEntriesOrdering;
  /**
   * @minimum 1
   * @maximum 200
   */
  page_size?: number;
  resident_id?: string;
  /** @minLength 1 */
  role?: ListEntriesRole;
  /** @maxLength 200 */
  search?: string;
  start_date?: string;
  status?: ListEntriesStatusItem[];
  type?: ListEntriesTypeItem[];
};

export type ListEntriesOrdering = (typeof ListEntriesOrdering)[keyof typeof ListEntriesOrdering];

export const ListEntriesOrdering = {
  newest: 'newest',
  oldest: 'oldest',
} as const;

export type ListEntriesRole = (typeof ListEntriesRole)[keyof typeof ListEntriesRole];

export const ListEntriesRole = {
  observed: 'observed',
  assisted: 'assisted',
  performed: 'performed',
} as const;

export type ListEntriesStatusItem =
  (typeof ListEntriesStatusItem)[keyof typeof ListEntriesStatusItem];

export const ListEntriesStatusItem = {
  draft: 'draft',
  submitted: 'submitted',
  returned: 'returned',
  verified: 'verified',
} as const;

export type ListEntriesTypeItem = (typeof ListEntriesTypeItem)[keyof typeof ListEntriesTypeItem];

export const ListEntriesTypeItem = {
  case_presentation: 'case_presentation',
  journal_club: 'journal_club',
  seminar: 'seminar',
  grand_rounds: 'grand_rounds',
  teaching: 'teaching',
  procedure: 'procedure',
  diagnostic: 'diagnostic',
} as const;

export type DeleteEntryParams = {
  mutation_id?: string;
  /**
   * If the record has another revision, the answer is 409.
   * @minimum 1
   * @maximum 2147483647
   */
  revision?: number;
};

export type DeleteAttachmentParams = {
  mutation_id?: string;
  /**
   * If the record has another revision, the answer is 409.
   * @minimum 1
   * @maximum 2147483647
   */
  revision?: number;
};

export type GetExamReadinessParams = {
  resident_id?: string;
};

export type ListExportsParams = {
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  page_size?: number;
  resident_id?: string;
};

export type GetExportPreviewParams = {
  end_date?: string;
  resident_id?: string;
  start_date?: string;
};

export type ListFeedbackParams = {
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  page_size?: number;
  resident_id?: string;
  target_id?: string;
  /** @minLength 1 */
  target_type?: ListFeedbackTargetType;
};

export type ListFeedbackTargetType =
  (typeof ListFeedbackTargetType)[keyof typeof ListFeedbackTargetType];

export const ListFeedbackTargetType = {
  entry: 'entry',
  thesis_item: 'thesis_item',
} as const;

export type ListMonthsParams = {
  cursor?: string;
  /** Any day of the month. */
  month?: string;
  /** @nullable */
  needs_my_sign_off?: boolean | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  page_size?: number;
  resident_id?: string;
  /** @minLength 1 */
  status?: ListMonthsStatus;
};

export type ListMonthsStatus = (typeof ListMonthsStatus)[keyof typeof ListMonthsStatus];

export const ListMonthsStatus = {
  pending: 'pending',
  done: 'done',
} as const;

export type GetMonthSummaryParams = {
  resident_id?: string;
};

export type ListNotificationsParams = {
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  page_size?: number;
  /** Lists only unread notifications. */
  unread?: boolean;
};

export type ListPeopleParams = {
  cursor?: string;
  department_id?: string;
  /** @minLength 1 */
  group?: ListPeopleGroup;
  guide_id?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  page_size?: number;
  /** @maxLength 200 */
  search?: string;
};

export type ListPeopleGroup = (typeof ListPeopleGroup)[keyof typeof ListPeopleGroup];

export const ListPeopleGroup = {
  waiting: 'waiting',
  residents: 'residents',
  faculty: 'faculty',
  without_guide: 'without_guide',
  invited: 'invited',
  admins: 'admins',
  declined: 'declined',
  disabled: 'disabled',
} as const;

export type CountPeopleParams = {
  department_id?: string;
  /** @maxLength 200 */
  search?: string;
};

export type ListReviewQueueParams = {
  cursor?: string;
  /** Any day of the month. */
  month?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  page_size?: number;
  resident_id?: string;
  /** @minLength 1 */
  type?: ListReviewQueueType;
};

export type ListReviewQueueType = (typeof ListReviewQueueType)[keyof typeof ListReviewQueueType];

export const ListReviewQueueType = {
  case_presentation: 'case_presentation',
  journal_club: 'journal_club',
  seminar: 'seminar',
  grand_rounds: 'grand_rounds',
  teaching: 'teaching',
  procedure: 'procedure',
  diagnostic: 'diagnostic',
} as const;

export type GetQueueSummaryParams = {
  /** Any day of the month. */
  month?: string;
  resident_id?: string;
  /** @minLength 1 */
  type?: GetQueueSummaryType;
};

export type GetQueueSummaryType = (typeof GetQueueSummaryType)[keyof typeof GetQueueSummaryType];

export const GetQueueSummaryType = {
  case_presentation: 'case_presentation',
  journal_club: 'journal_club',
  seminar: 'seminar',
  grand_rounds: 'grand_rounds',
  teaching: 'teaching',
  procedure: 'procedure',
  diagnostic: 'diagnostic',
} as const;

export type ListRotationsParams = {
  resident_id?: string;
};

export type DeleteRotationParams = {
  mutation_id?: string;
  /**
   * If the record has another revision, the answer is 409.
   * @minimum 1
   * @maximum 2147483647
   */
  revision?: number;
};

export type ListThesisItemsParams = {
  /** Only items without a decision, longest waiting first. */
  awaiting_review?: boolean;
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  page_size?: number;
  resident_id?: string;
};
