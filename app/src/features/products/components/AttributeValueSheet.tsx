import {isSameName, nameSchema} from '@plumtill/domain';
import {useState} from 'react';

import {Button, Columns, Select, Sheet, TextField} from '../../../components/ui';
import type {ValueDraft} from '../attributeDrafts';

interface AttributeValueSheetProps {
  attributeName: string;
  values: ValueDraft[];
  value: ValueDraft;
  onChange: (values: ValueDraft[]) => void;
  onClose: () => void;
}

/** Renames, moves or removes one of values. */
export function AttributeValueSheet({
  attributeName,
  values,
  value,
  onChange,
  onClose,
}: AttributeValueSheetProps) {
  const [text, setText] = useState(value.text);
  const [index, setIndex] = useState(values.indexOf(value));
  const [error, setError] = useState<string>();
  const otherValues = values.filter(other => other !== value);
  const positionLabels = ['First', ...otherValues.map(other => `After ${other.text}`)];

  function applyValues(changedValues: ValueDraft[]) {
    onChange(changedValues);
    onClose();
  }

  function submit() {
    const result = nameSchema
      .refine(
        name => !otherValues.some(other => isSameName(other.text, name)),
        'This is already in the list',
      )
      .safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (result.success) {
      applyValues([
        ...otherValues.slice(0, index),
        {...value, text: result.data},
        ...otherValues.slice(index),
      ]);
    }
  }

  return (
    <Sheet
      title={`${attributeName}: ${value.text}`}
      onClose={onClose}
      footer={
        <Columns>
          <Button label="Remove" variant="danger" onPress={() => applyValues(otherValues)} />
          <Button label="Done" onPress={submit} />
        </Columns>
      }>
      <TextField
        label="Name"
        hint="Renaming keeps its stock and barcodes."
        value={text}
        error={error}
        autoCorrect={false}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {otherValues.length > 0 && (
        <Select
          label="Position"
          options={positionLabels.map((label, optionIndex) => ({
            value: String(optionIndex),
            label,
          }))}
          value={String(index)}
          onChange={optionValue => setIndex(Number(optionValue))}
        />
      )}
    </Sheet>
  );
}
