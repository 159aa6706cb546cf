import type {IconName} from './Icon';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

/** The props of a control that selects one option. */
export interface ChoiceProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
