import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';

import { FormField, type FormFieldProps } from './form-field';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';

export type TextFieldProps = FormFieldProps & Omit<InputProps, 'invalid'>;

function PasswordInput(props: InputProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Input
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}

/** A labelled text input. `secureTextEntry` adds a button that reveals the password. */
export function TextField({
  label,
  labelDetail,
  optional,
  hint,
  error,
  submitCount,
  className,
  ...inputProps
}: TextFieldProps): ReactNode {
  const Control = inputProps.secureTextEntry ? PasswordInput : Input;
  return (
    <FormField
      label={label}
      labelDetail={labelDetail}
      optional={optional}
      hint={hint}
      error={error}
      submitCount={submitCount}
      className={className}
    >
      <Control
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        {...inputProps}
      />
    </FormField>
  );
}
