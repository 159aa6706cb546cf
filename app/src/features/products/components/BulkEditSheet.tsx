import {updateVariantSchema} from '@plumtill/domain';
import {useState} from 'react';

import {Button, Sheet, TextField} from '../../../components/ui';
import {formatCount} from '../../../utils/formatNumber';
import {VARIANT_FIELDS, type VariantField} from '../variantFields';

interface BulkEditSheetProps {
  field: VariantField;
  variantCount: number;
  onApply: (text: string) => void;
  onClose: () => void;
}

export function BulkEditSheet({field, variantCount, onApply, onClose}: BulkEditSheetProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submit() {
    const result = updateVariantSchema.shape[field].safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (result.success) {
      onApply(text);
      onClose();
    }
  }

  return (
    <Sheet
      title={`Set ${formatCount(variantCount, 'variant')}`}
      onClose={onClose}
      footer={<Button label="Apply" onPress={submit} />}>
      <TextField
        {...VARIANT_FIELDS[field]}
        value={text}
        error={error}
        autoFocus
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
