import {Card, SwitchRow} from '../../../components/ui';

interface SwitchListProps<Value extends string> {
  options: {value: Value; label: string; description?: string}[];
  /** A value without an option is kept as it is. */
  values: Value[];
  onChange: (values: Value[]) => void;
}

export function SwitchList<Value extends string>({
  options,
  values,
  onChange,
}: SwitchListProps<Value>) {
  return (
    <Card>
      {options.map(({value, label, description}) => (
        <SwitchRow
          key={value}
          label={label}
          description={description}
          value={values.includes(value)}
          onChange={isOn =>
            onChange(isOn ? [...values, value] : values.filter(other => other !== value))
          }
        />
      ))}
    </Card>
  );
}
