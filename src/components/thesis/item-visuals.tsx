import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ImageIcon from 'lucide-react-native/icons/image';
import Presentation from 'lucide-react-native/icons/presentation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon';
import type { ThesisCategory, ThesisItem } from '@/lib/api/generated/api.schemas';

const CATEGORY_ICONS: Record<ThesisCategory, LucideIcon> = {
  synopsis: FileText,
  review: FileText,
  ethics_clearance: ShieldCheck,
  paper_presentation: Presentation,
  poster_presentation: ImageIcon,
  publication: BookOpen,
  final_thesis: GraduationCap,
  research_methodology_certificate: Award,
  ethics_course_certificate: Award,
  bcls_certificate: Award,
  acls_certificate: Award,
  drp_certificate: Award,
};

const STATUS_BADGES = {
  uploaded: { label: 'Uploaded', tone: 'muted', icon: Upload },
  under_review: { label: 'Under review', tone: 'primary', icon: Clock },
  accepted: { label: 'Accepted', tone: 'success', icon: Check },
  revise: { label: 'Revise', tone: 'warning', icon: Undo2 },
  archived: { label: 'Archived', tone: 'academic', icon: Archive },
} as const;

export function CategoryTile({ category }: { category: ThesisCategory }): ReactNode {
  return <IconTile icon={CATEGORY_ICONS[category]} tone="academic" />;
}

export function ThesisStatusBadge({ item }: { item: ThesisItem }): ReactNode {
  return <Badge {...STATUS_BADGES[item.archived ? 'archived' : item.status]} />;
}
