import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { FormField } from '@/components/ui/form-field';
import type { ExportPreview } from '@/lib/api/generated/api.schemas';
import { formatDate, getToday } from '@/lib/dates';
import { buildRangePresets, type DateRange } from '@/lib/exports/ranges';

interface RangeFieldsProps {
  preview: ExportPreview;
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangeFields({ preview, range, onChange }: RangeFieldsProps): ReactNode {
  const [isCustom, setIsCustom] = useState(false);
  const { start_date = preview.admission_date, end_date = getToday() } = range;

  function selectPreset(presetRange: DateRange): void {
    setIsCustom(false);
    onChange(presetRange);
  }

  return (
    <>
      <FormField label="Period" labelDetail={`${formatDate(start_date)} – ${formatDate(end_date)}`}>
        <ChipRow role="radiogroup" aria-label="Period">
          {buildRangePresets(preview).map((preset) => (
            <Chip
              key={preset.label}
              label={preset.label}
              selected={
                !isCustom &&
                preset.range.start_date === range.start_date &&
                preset.range.end_date === range.end_date
              }
              onPress={() => selectPreset(preset.range)}
            />
          ))}
          <Chip
            label="Pick dates"
            icon={Calendar}
            selected={isCustom}
            onPress={() => setIsCustom(true)}
          />
        </ChipRow>
      </FormField>
      {isCustom && (
        <View className="flex-row gap-3">
          <DateField
            label="From"
            className="flex-1"
            value={start_date}
            maxDate={end_date}
            onChange={(date) => onChange({ start_date: date, end_date })}
          />
          <DateField
            label="To"
            className="flex-1"
            value={end_date}
            minDate={start_date}
            onChange={(date) => onChange({ start_date, end_date: date })}
          />
        </View>
      )}
    </>
  );
}
