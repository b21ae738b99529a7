import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

/** A search box with a clear button. `placeholder` is also its accessible name. */
export function SearchField(props: SearchFieldProps): ReactNode {
  'use memo';
  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            tone="muted"
            icon={X}
            label="Clear search"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
