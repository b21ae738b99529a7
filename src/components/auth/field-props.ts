/** The label, keyboard and autofill hints of the fields that several account forms share. */
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { TextFieldProps } from '@/components/ui/text-field';
import { CODE_LENGTH } from '@/lib/validation';

export const EMAIL_FIELD_PROPS = {
  label: 'Email',
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const MOBILE_FIELD_PROPS = {
  label: 'Mobile number',
  icon: Smartphone,
  placeholder: '10-digit number',
  inputMode: 'tel',
  autoComplete: 'tel',
} satisfies TextFieldProps;

export const FULL_NAME_FIELD_PROPS = {
  label: 'Full name',
  hint: 'As it should be printed in the logbook.',
  autoComplete: 'name',
  autoCapitalize: 'words',
} satisfies TextFieldProps;

export const DESIGNATION_FIELD_PROPS = {
  label: 'Designation',
  placeholder: 'Associate Professor',
  autoCapitalize: 'words',
} satisfies TextFieldProps;

export const PASSWORD_FIELD_PROPS = {
  label: 'Password',
  icon: Lock,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...PASSWORD_FIELD_PROPS,
  label: 'New password',
  hint: 'At least 8 characters.',
  autoComplete: 'new-password',
} satisfies TextFieldProps;

export const CODE_FIELD_PROPS = {
  label: '6-digit code',
  icon: KeyRound,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  maxLength: CODE_LENGTH,
  autoFocus: true,
} satisfies TextFieldProps;
