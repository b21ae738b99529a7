import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Unlink from 'lucide-react-native/icons/unlink';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ControlledSegmentedField } from '@/components/ui/controlled-fields';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import { EntryRole, type Competency } from '@/lib/api/generated/api.schemas';
import { describeRequirements } from '@/lib/competencies/progress';
import { findSimilarItems, searchItems } from '@/lib/competencies/search';
import { rankByUsage } from '@/lib/competencies/suggestions';
import type { EntryValues } from '@/lib/entries/form-values';
import { createOptions, ENTRY_ROLE_LABELS } from '@/lib/entries/labels';

import { CompetencyChips } from './competency-chips';
import { ModuleSheet } from './module-sheet';
import { ModuleStatus } from './module-status';
import { ProgressHint } from './progress-hint';
import type { CompetencyLink } from './use-competency-link';

const ROLE_OPTIONS = createOptions(Object.values(EntryRole), ENTRY_ROLE_LABELS);
const MAX_MATCH_COUNT = 4;

function findMatches(options: Competency[], title: string): Competency[] {
  const matches = searchItems(options, title);
  return matches.length > 0 ? rankByUsage(matches) : findSimilarItems(options, title);
}

const RoleField = memo(function RoleField(): ReactNode {
  const { control } = useFormContext<EntryValues>();
  return (
    <ControlledSegmentedField
      control={control}
      name="role"
      label="Your role"
      options={ROLE_OPTIONS}
    />
  );
});

/** The title of a procedure or diagnostic task, which also searches the module, and the role. */
export function ClinicalFields({ link }: { link: CompetencyLink }): ReactNode {
  const { control } = useFormContext<EntryValues>();
  const role = useWatch({ control, name: 'role' });
  const {
    field: { ref, value: title, onChange: setTitle },
    fieldState,
    formState,
  } = useController({ control, name: 'title' });
  const [isSearching, setIsSearching] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const matches = isSearching && title.trim() ? findMatches(link.options, title) : [];

  function changeTitle(text: string): void {
    // Clearing the title, or typing over it, starts a new search. Amending it keeps the link.
    if (text.length <= 1) link.setCompetency(null);
    const namedItem = link.options.find((item) => item.title.toLowerCase() === text.toLowerCase());
    if (namedItem) link.setCompetency(namedItem);
    setTitle(text);
    setIsSearching(true);
  }

  function selectCompetency(competency: Competency | null): void {
    link.setCompetency(competency);
    setIsSearching(false);
    Keyboard.dismiss();
  }

  function selectMatch(competency: Competency): void {
    selectCompetency(competency);
    setTitle(competency.title);
  }

  function openSheet(): void {
    setIsSearching(false);
    setIsSheetOpen(true);
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Procedure or diagnostic task"
        placeholder="Search, or type your own"
        icon={Search}
        value={title}
        onChangeText={changeTitle}
        onSubmitEditing={() => setIsSearching(false)}
        autoCorrect={false}
        enterKeyHint="done"
        error={fieldState.error?.message}
        submitCount={formState.submitCount}
        trailing={
          <>
            {title !== '' && (
              <IconButton
                variant="plain"
                tone="muted"
                icon={X}
                label="Clear title"
                onPress={() => changeTitle('')}
              />
            )}
            <IconButton
              variant="plain"
              tone="primary"
              icon={List}
              label="Browse module"
              onPress={openSheet}
            />
          </>
        }
      />
      {matches.length > 0 ? (
        <ListGroup>
          {matches.slice(0, MAX_MATCH_COUNT).map((item, index) => (
            <ListRow
              // Each keystroke then updates the rows instead of replacing them.
              key={index}
              title={item.title}
              subtitle={describeRequirements(item)}
              onPress={() => selectMatch(item)}
            />
          ))}
        </ListGroup>
      ) : (
        <CompetencyChips
          suggestions={link.suggestions}
          selected={link.competency}
          onChange={selectCompetency}
        />
      )}
      {link.options.length === 0 && <ModuleStatus />}
      <RoleField />
      {link.competency && <ProgressHint competency={link.competency} countName={role} />}
      {!link.competency && role && title.trim() !== '' && link.options.length > 0 && (
        <Banner
          tone="warning"
          icon={Unlink}
          message="No competency is linked, so this won’t add to your progress."
          action={{ label: 'Link', onPress: openSheet }}
        />
      )}
      <ModuleSheet link={link} open={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
