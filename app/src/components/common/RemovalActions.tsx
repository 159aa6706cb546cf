import {useApiAction} from '../../hooks/useApiAction';
import {Button, Columns, type Status} from '../ui';

export const ARCHIVED_STATUS: Status = {label: 'Archived', icon: 'archive', tone: 'neutral'};

interface RemovalActionsProps {
  record: {name: string; archived: boolean};
  /** What archiving does to this kind of record. */
  archiveMessage: string;
  deleteMessage?: string;
  setArchived: (archived: boolean) => Promise<unknown>;
  deleteRecord: () => Promise<void>;
  isDeletable?: boolean;
  onSuccess: () => void;
}

/** Archive or restore, and delete, for the end of an edit form. */
export function RemovalActions({
  record: {name, archived},
  archiveMessage,
  deleteMessage = "This can't be undone.",
  setArchived,
  deleteRecord,
  isDeletable = true,
  onSuccess,
}: RemovalActionsProps) {
  const archiving = useApiAction({
    request: () => setArchived(!archived),
    confirmation: archived
      ? undefined
      : {title: `Archive ${name}?`, message: archiveMessage, confirmLabel: 'Archive'},
    successMessage: `${name} ${archived ? 'restored' : 'archived'}`,
    onSuccess,
  });
  const deletion = useApiAction({
    request: deleteRecord,
    confirmation: {
      title: `Delete ${name}?`,
      message: deleteMessage,
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    successMessage: `${name} deleted`,
    onSuccess,
  });
  return (
    <Columns>
      <Button
        label={archived ? 'Restore' : 'Archive'}
        icon={archived ? 'unarchive' : 'archive'}
        variant="tonal"
        isLoading={archiving.isPending}
        onPress={archiving.run}
      />
      {isDeletable && (
        <Button
          label="Delete"
          icon="delete-outline"
          variant="danger"
          isLoading={deletion.isPending}
          onPress={deletion.run}
        />
      )}
    </Columns>
  );
}
