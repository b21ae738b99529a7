import type { LucideIcon } from 'lucide-react-native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';

import { countDays } from '@/lib/dates';
import type { DateSpan, PeriodKind } from '@/lib/postings';
import type { Period } from '@/lib/sync/types';
import { formatCount } from '@/lib/text';
import type { Tone } from '@/lib/theme/tones';

interface KindDisplay {
  label: string;
  /** Completes "Add …" and "Delete this …?". */
  noun: string;
  icon: LucideIcon;
  tone: Tone;
}

export const PERIOD_KINDS: Record<PeriodKind, KindDisplay> = {
  drp: { label: 'DRP posting', noun: 'posting', icon: MapPin, tone: 'success' },
  rotation: { label: 'Rotation', noun: 'rotation', icon: Repeat, tone: 'primary' },
  leave: { label: 'Leave', noun: 'leave', icon: CalendarOff, tone: 'warning' },
};

export function getPeriodTitle(period: Period): string {
  return 'kind' in period ? period.unit || PERIOD_KINDS[period.kind].label : period.facility;
}

export function formatDuration({ start_date, end_date }: DateSpan): string {
  return formatCount(countDays(start_date, end_date), 'day');
}
