import {Button, Sheet, type SheetProps} from '../ui';
import {confirmDiscard} from './useLeaveConfirmation';

interface FormSheetProps extends Omit<SheetProps, 'footer' | 'isVisible'> {
  form: {isDirty: boolean; isPending: boolean; submit: () => void};
  submitLabel: string;
  isDestructive?: boolean;
}

export function FormSheet({form, submitLabel, isDestructive, onClose, ...props}: FormSheetProps) {
  async function requestClose() {
    if (!form.isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      {...props}
      onClose={requestClose}
      footer={
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'filled'}
          isLoading={form.isPending}
          onPress={form.submit}
        />
      }
    />
  );
}
