import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { useWideLayout } from '@/hooks/use-wide-layout';
import type { Competency } from '@/lib/api/generated/api.schemas';

const CHIPS_PER_ROW = 3;

interface CompetencyChipsProps {
  suggestions: readonly Competency[];
  selected: Competency | undefined;
  onChange: (competency: Competency | null) => void;
}

/**
 * The suggested items, and the selected one if it is not among them. On a phone the rows scroll
 * sideways together, so that long titles cannot push the role out of view.
 */
export function CompetencyChips({
  suggestions,
  selected,
  onChange,
}: CompetencyChipsProps): ReactNode {
  const isWide = useWideLayout();
  const rowCount = Math.ceil(suggestions.length / CHIPS_PER_ROW);
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    suggestions.filter((_item, index) => index % rowCount === rowIndex),
  );
  const isSuggested = suggestions.some(({ id }) => id === selected?.id);
  if (rowCount === 0 && !selected) return null;

  function renderChip(competency: Competency): ReactNode {
    const isSelected = competency.id === selected?.id;
    return (
      <View key={competency.id} className={isWide ? 'max-w-full' : 'max-w-[260px]'}>
        <Chip
          label={competency.title}
          selected={isSelected}
          onPress={() => onChange(isSelected ? null : competency)}
        />
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label="Suggested competencies">
      <ChipRow scrollable>
        {isWide ? (
          suggestions.map(renderChip)
        ) : (
          <View>
            {rows.map((row, rowIndex) => (
              <View key={rowIndex} className="flex-row gap-2">
                {row.map(renderChip)}
              </View>
            ))}
          </View>
        )}
      </ChipRow>
      {selected && !isSuggested && <ChipRow>{renderChip(selected)}</ChipRow>}
    </View>
  );
}
