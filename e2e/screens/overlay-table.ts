import {
  chooseAllScores,
  chooseRoster,
  clickControl,
  fillField,
  mockChangedEntry,
  mockEntryConflict,
  mockMalformedDepartments,
  mockPastExport,
  type PageAction,
} from './overlay-steps';
import type { Role } from './route-table';
import { getButton } from '../support/fixtures';

/** A sheet, a dialog or another view that has no route of its own. */
export interface Overlay {
  name: string;
  role: Role;
  /** The screen that it opens from, with the placeholders of the route table. */
  path: string;
  /** A text or pattern clicks the first button of that name. */
  steps: readonly (string | RegExp | PageAction)[];
  /** Runs before the screen loads. No step may change the demo college, which tests share. */
  mockResponses?: PageAction;
  /** Replaces the screen instead of opening a dialog above it. */
  isFullScreen?: boolean;
}

const UNSYNCED_STEPS = ['Resubmit', 'Review'];
const BULK_VERIFY_STEPS = ['Select', 'Select all', /^Verify \d/];

function assignRole(role: Role, overlays: Omit<Overlay, 'role'>[]): Overlay[] {
  return overlays.map((overlay) => ({ ...overlay, role }));
}

export const OVERLAYS: readonly Overlay[] = [
  ...assignRole('resident', [
    { name: 'entry-type', path: '/logbook', steps: ['Filter by type'] },
    { name: 'week', path: '/logbook', steps: [/weeks logged/] },
    {
      name: 'submit-drafts',
      path: '/logbook',
      steps: [clickControl('radio', /^Drafts/), 'Submit drafts'],
    },
    { name: 'notification-settings', path: '/profile', steps: [/^Notifications (On|Off)/] },
    { name: 'sign-out', path: '/profile', steps: ['Sign out'] },
    { name: 'close-account', path: '/profile', steps: ['Close account'] },
    {
      name: 'discard-changes',
      path: '/account/edit',
      steps: [fillField('Full name', 'Dr. Meera'), 'Back'],
    },
    { name: 'calendar', path: '/entries/new', steps: [clickControl('radio', 'Pick a date')] },
    {
      name: 'academic-form',
      path: '/entries/new',
      steps: [clickControl('radio', 'Academic')],
      isFullScreen: true,
    },
    {
      name: 'teaching-form',
      path: '/entries/new',
      steps: [clickControl('radio', 'Teaching')],
      isFullScreen: true,
    },
    { name: 'field-errors', path: '/entries/new', steps: ['Submit'], isFullScreen: true },
    {
      name: 'unlinked-entry',
      path: '/entries/new',
      steps: [
        fillField('Procedure or diagnostic task', 'Ear syringing'),
        clickControl('radio', 'Assisted'),
      ],
      isFullScreen: true,
    },
    { name: 'module', path: '/entries/new', steps: ['Browse module'] },
    { name: 'file-source', path: '/entries/new', steps: ['Add a photo or PDF'] },
    { name: 'withdraw-entry', path: '/entries/{returned_entry}', steps: ['Withdraw'] },
    { name: 'image-viewer', path: '/entries/{attachment_entry}', steps: [/rhythm strip/] },
    {
      name: 'unsynced-version',
      path: '/entries/{returned_entry}',
      steps: [...UNSYNCED_STEPS, 'See my version'],
      mockResponses: mockEntryConflict,
    },
    {
      name: 'discard-unsynced',
      path: '/entries/{returned_entry}',
      steps: [...UNSYNCED_STEPS, 'Discard'],
      mockResponses: mockEntryConflict,
    },
    { name: 'thesis-category', path: '/thesis-items/new', steps: [/^Category/] },
    {
      name: 'edit-thesis-item',
      path: '/thesis-items/{thesis_item}',
      steps: ['Edit title or category'],
    },
    { name: 'delete-thesis-item', path: '/thesis-items/{thesis_item}', steps: ['Delete item'] },
    {
      name: 'archive-thesis-item',
      path: '/thesis-items/{accepted_thesis_item}',
      steps: ['Move to archive'],
    },
    { name: 'delete-posting', path: '/postings/{posting}', steps: ['Delete'] },
    {
      name: 'revoke-export',
      path: '/export/history',
      steps: ['Revoke'],
      mockResponses: mockPastExport,
    },
  ]),
  ...assignRole('hod', [
    { name: 'compliance-report', path: '/dashboard', steps: ['Compliance report'] },
    { name: 'queue-filter', path: '/review', steps: ['Resident'] },
    {
      name: 'missing-score',
      path: '/reviews/{submitted_entry}',
      steps: [/^Verify/],
      isFullScreen: true,
    },
    { name: 'return-entry', path: '/reviews/{submitted_entry}', steps: ['Return'] },
    { name: 'add-feedback', path: '/entries/{verified_entry}', steps: ['Add feedback'] },
    { name: 'reopen-entry', path: '/entries/{verified_entry}', steps: ['Reopen'] },
    { name: 'revise-thesis-item', path: '/thesis-items/{thesis_item}', steps: ['Return'] },
    { name: 'sign-off', path: '/monthly', steps: [/^Sign off/] },
    { name: 'bulk-verify', path: '/review', steps: [...BULK_VERIFY_STEPS] },
    {
      name: 'changed-entries',
      path: '/review',
      steps: [...BULK_VERIFY_STEPS, 'Verify', (page) => getButton(page, 'Done').waitFor()],
      mockResponses: mockChangedEntry,
    },
    {
      name: 'submit-appraisal',
      path: '/appraisals/{resident}?year={year}&quarter={quarter}',
      steps: [chooseAllScores, 'Submit appraisal'],
    },
  ]),
  ...assignRole('admin', [
    { name: 'invite-admin', path: '/people?filter=admins', steps: ['Invite an admin'] },
    { name: 'department-filter', path: '/people', steps: ['Filter by department'] },
    { name: 'decline', path: '/people', steps: ['Decline'] },
    {
      name: 'link-guide',
      path: '/people?filter=residents',
      steps: ['Select', clickControl('checkbox', /^Dr/), 'Link guide'],
    },
    { name: 'choose-guide', path: '/people/{resident}', steps: [/Change$/] },
    { name: 'remove-co-guide', path: '/people/{resident}', steps: [/^Remove Dr/] },
    { name: 'move-residents', path: '/people/{faculty}', steps: ['Move all to another guide'] },
    { name: 'disable-account', path: '/people/{faculty}', steps: ['Disable account'] },
    { name: 'privacy-contact', path: '/college', steps: [/^Privacy contact/] },
    { name: 'new-department', path: '/college', steps: ['Add department'] },
    { name: 'choose-specialties', path: '/college', steps: ['Add department', /^Specialties/] },
    { name: 'appoint-head', path: '/departments/{department}', steps: [/Replace$/] },
    { name: 'remove-specialty', path: '/departments/{department}', steps: [/^Remove M/] },
    { name: 'rename-department', path: '/departments/{department}', steps: ['Rename'] },
    { name: 'import-source', path: '/modules/{specialty}', steps: ['Import'] },
    {
      name: 'delete-module-item',
      path: '/modules/{specialty}/items/{unused_competency}',
      steps: ['Delete item'],
    },
    { name: 'import-preview', path: '/roster-import', steps: [chooseRoster], isFullScreen: true },
    { name: 'import-departments', path: '/roster-import', steps: [chooseRoster, /new department/] },
    {
      name: 'render-error',
      path: '/college',
      steps: [],
      mockResponses: mockMalformedDepartments,
      isFullScreen: true,
    },
  ]),
];
