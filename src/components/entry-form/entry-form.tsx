import { use, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { showSaveToast } from '@/components/entries/save-toast';
import { goBack } from '@/components/navigation/go-back';
import { QuickCloseContext } from '@/components/navigation/quick-close';
import { StackScreen } from '@/components/navigation/stack-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useEntryForm, type EntryFormOptions } from '@/hooks/use-entry-form';
import type { EntryValues } from '@/lib/entries/form-values';
import { isReturnedEntry } from '@/lib/entries/status';
import { runAfterNextFrame } from '@/lib/frames';

import { EditNotice } from './edit-notice';
import { EntryFormFields } from './entry-form-fields';
import { RestoredBanner } from './restored-banner';
import type { ModuleProps } from './use-competency-link';

interface EntryFormProps extends EntryFormOptions, ModuleProps {
  weekStart?: string;
  onStartOver: () => void;
  onAddAnother: (savedValues: EntryValues) => void;
}

export function EntryForm({
  initialCompetencies,
  weekStart,
  onStartOver,
  onAddAnother,
  ...options
}: EntryFormProps): ReactNode {
  const { autosave, baseEntry, competencies } = options;
  const { form, hasInput, hasAutosaveFailed, saveError, saveForm, discardForm } =
    useEntryForm(options);
  // Enabling the guard renders the router, which would delay the first search results.
  const { discardDialog, disableGuard } = useDiscardGuard(useDeferredValue(hasInput), discardForm);
  const closeScreen = use(QuickCloseContext);
  const isReturned = baseEntry && isReturnedEntry(baseEntry);

  function saveAndContinue(submit: boolean, onContinue: (values: EntryValues) => void): void {
    void saveForm({
      submit,
      onSaved: (outcome, values) => {
        onContinue(values);
        // Mounting a toast is slow, so it follows the frame that shows the next screen.
        runAfterNextFrame(() => showSaveToast(outcome));
      },
    });
  }

  function closeForm(): void {
    closeScreen(() => {
      disableGuard();
      goBack();
    });
  }

  return (
    <StackScreen
      title={baseEntry ? 'Edit entry' : 'New entry'}
      backButton="close"
      actions={
        baseEntry?.status !== 'submitted' && (
          <Button
            variant="link"
            label={isReturned ? 'Save for later' : 'Save draft'}
            onPress={() => saveAndContinue(false, closeForm)}
          />
        )
      }
      footer={
        <>
          {saveError && <Banner tone="destructive" message={saveError} />}
          <View className="flex-row gap-2.5">
            {!baseEntry && (
              <Button
                variant="secondary"
                label="Submit, add another"
                className="shrink grow"
                onPress={() => saveAndContinue(true, onAddAnother)}
              />
            )}
            <Button
              label={isReturned ? 'Resubmit' : 'Submit'}
              className="min-w-[38%] grow"
              onPress={() => saveAndContinue(true, closeForm)}
            />
          </View>
        </>
      }
    >
      {autosave && <RestoredBanner onDiscard={() => discardForm().then(onStartOver)} />}
      {hasAutosaveFailed && (
        <Banner tone="warning" message="Couldn’t autosave. Keep this screen open until you save." />
      )}
      {baseEntry && <EditNotice entry={baseEntry} />}
      <EntryFormFields
        form={form}
        entry={baseEntry}
        weekStart={weekStart}
        competencies={competencies}
        initialCompetencies={initialCompetencies}
      />
      {discardDialog}
    </StackScreen>
  );
}
