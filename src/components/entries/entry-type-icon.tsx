import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Presentation from 'lucide-react-native/icons/presentation';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Scissors from 'lucide-react-native/icons/scissors';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/icon';
import type { EntryType } from '@/lib/api/generated/api.schemas';
import type { Tone } from '@/lib/theme/tones';

const TILES: Record<EntryType, { icon: LucideIcon; tone: Tone }> = {
  procedure: { icon: Scissors, tone: 'primary' },
  diagnostic: { icon: ScanLine, tone: 'primary' },
  case_presentation: { icon: Stethoscope, tone: 'academic' },
  journal_club: { icon: BookOpen, tone: 'academic' },
  seminar: { icon: MicVocal, tone: 'academic' },
  grand_rounds: { icon: Users, tone: 'academic' },
  teaching: { icon: Presentation, tone: 'success' },
};

export function EntryTypeIcon({ type }: { type: EntryType }): ReactNode {
  'use memo';
  return <IconTile {...TILES[type]} />;
}
