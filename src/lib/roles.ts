import type { UserRole } from '@/lib/api/generated/api.schemas';

export const FACULTY_ROLES: readonly UserRole[] = ['guide', 'hod'];

export const USER_ROLE_LABELS: Record<UserRole, string> = {
  resident: 'Resident',
  guide: 'Guide',
  hod: 'Head of department',
  admin: 'Admin',
};

export const HOME_PATHS: Record<UserRole, string> = {
  resident: '/home',
  guide: '/dashboard',
  hod: '/dashboard',
  admin: '/overview',
};
