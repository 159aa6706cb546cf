import {LIMITS} from '@plumtill/domain';

import type {TextFieldProps} from '../../components/ui';

export const AUTH_FIELD_PROPS = {
  displayName: {
    label: 'Your name',
    icon: 'person-outline',
    autoComplete: 'name',
    autoCapitalize: 'words',
  },
  email: {label: 'E-mail', kind: 'email', icon: 'mail-outline'},
  password: {label: 'Password', kind: 'password', icon: 'lock-outline', enterKeyHint: 'go'},
  newPassword: {
    label: 'Password',
    kind: 'password',
    icon: 'lock-outline',
    enterKeyHint: 'go',
    autoComplete: 'new-password',
    hint: `At least ${LIMITS.minPasswordLength} characters`,
  },
  link: {
    label: 'Link from the e-mail',
    kind: 'code',
    icon: 'link',
    inputMode: 'url',
    placeholder: 'Paste it here',
  },
} satisfies Record<string, TextFieldProps>;

/** Makes the keyboard's action key move on without closing the keyboard. */
export function getNextFieldProps(focusNextField: () => void) {
  return {enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField} as const;
}
