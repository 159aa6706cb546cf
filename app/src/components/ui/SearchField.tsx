import {LIMITS} from '@plumtill/domain';

import {TextField, type TextFieldProps} from './TextField';

export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      isLabelHidden
      kind="code"
      icon="search"
      enterKeyHint="search"
      maxLength={LIMITS.nameLength}
      placeholder={props.label}
      {...props}
    />
  );
}
