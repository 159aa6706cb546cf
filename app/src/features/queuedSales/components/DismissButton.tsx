import {Button, requestConfirmation, showErrorToast} from '../../../components/ui';
import {usePermission} from '../../../store/sessionStore';

interface DismissButtonProps {
  onDismiss: () => Promise<void>;
}

export function DismissButton({onDismiss}: DismissButtonProps) {
  const canDismiss = usePermission('close_others_shift');

  async function confirmDismissal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Dismiss this sale?',
      message:
        'It will not count in sales, stock or expected cash. You can still read it on this device.',
      confirmLabel: 'Dismiss sale',
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDismiss().catch(showErrorToast);
    }
  }

  return (
    canDismiss && <Button label="Dismiss" variant="outlined" isCompact onPress={confirmDismissal} />
  );
}
