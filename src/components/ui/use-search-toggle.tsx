import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactNode } from 'react';

import { MAX_TITLE_LENGTH } from '@/lib/validation';

import { IconButton } from './icon-button';
import { SearchField } from './search-field';

export interface SearchToggle {
  text: string;
  /** Render this in the screen's header. */
  button: ReactNode;
  /** Render this above the list. */
  field: ReactNode;
  /** Use as the list's `key`, so that opening the search returns to the top, where the field is. */
  listKey: string;
  close: () => void;
}

interface SearchButtonProps {
  isOpen: boolean;
  onChangeText: (text: string | null) => void;
}

const SearchButton = memo(function SearchButton({
  isOpen,
  onChangeText,
}: SearchButtonProps): ReactNode {
  return isOpen ? (
    <IconButton icon={X} label="Close search" onPress={() => onChangeText(null)} />
  ) : (
    <IconButton icon={Search} label="Search" onPress={() => onChangeText('')} />
  );
});

/** A search field that a header button opens and closes. */
export function useSearchToggle(placeholder: string): SearchToggle {
  'use memo';
  const [text, setText] = useState<string | null>(null);
  const close = (): void => setText(null);
  const button = <SearchButton isOpen={text !== null} onChangeText={setText} />;
  if (text === null) return { text: '', button, field: null, listKey: 'browse', close };
  return {
    text,
    button,
    field: (
      <SearchField
        autoFocus
        value={text}
        onChangeText={setText}
        placeholder={placeholder}
        maxLength={MAX_TITLE_LENGTH}
      />
    ),
    listKey: 'search',
    close,
  };
}
