import type {StoreConnection} from '@plumtill/domain';
import {useState} from 'react';

import {QueryState} from '../../../components/common/QueryState';
import {Button, Card, type Status, StatusChip, Text, ValueRow} from '../../../components/ui';
import {useApiAction} from '../../../hooks/useApiAction';
import {useApiQuery} from '../../../hooks/useApiQuery';
import {useApi} from '../../../services/appServices';
import {useOptionalBranch} from '../../../store/sessionStore';
import {formatRelativeDateTime, getDeviceTimeZone} from '../../../utils/formatDate';
import {StoreKeySheet} from './StoreKeySheet';

const REPLACEMENT_CONFIRMATION = {
  title: 'Replace the store key?',
  message:
    "The old key stops working at once. Orders won't arrive until your store has the new one.",
  confirmLabel: 'Replace key',
  isDestructive: true,
};

function getConnectionStatus({keyCreatedAt, lastOrderReceivedAt}: StoreConnection): Status {
  if (!keyCreatedAt) {
    return {label: 'Not connected', icon: 'link-off', tone: 'neutral'};
  }
  // Only an order that came after the key shows that the store has this key.
  return lastOrderReceivedAt && new Date(lastOrderReceivedAt) >= new Date(keyCreatedAt)
    ? {label: 'Connected', icon: 'check-circle', tone: 'success'}
    : {label: 'Waiting for an order', icon: 'hourglass-empty', tone: 'info'};
}

export function StoreConnectionCard({canCreateKey}: {canCreateKey: boolean}) {
  const api = useApi();
  const timeZone = useOptionalBranch()?.timeZone ?? getDeviceTimeZone();
  const query = useApiQuery('getStoreConnection', []);
  const [storeKey, setStoreKey] = useState<string | null>(null);
  const keyCreation = useApiAction({
    request: () => api.createStoreKey(),
    confirmation: query.data?.keyCreatedAt ? REPLACEMENT_CONFIRMATION : undefined,
    onSuccess: ({key}) => setStoreKey(key),
  });

  return (
    <Card>
      <QueryState query={query}>
        {connection => (
          <>
            <StatusChip {...getConnectionStatus(connection)} />
            {connection.keyCreatedAt ? (
              <>
                <ValueRow
                  label="Key created"
                  value={formatRelativeDateTime(connection.keyCreatedAt, timeZone)}
                />
                <ValueRow
                  label="Last order"
                  value={
                    connection.lastOrderReceivedAt
                      ? formatRelativeDateTime(connection.lastOrderReceivedAt, timeZone)
                      : 'None yet'
                  }
                />
              </>
            ) : (
              <Text color="textSecondary">
                With a store key, your website or app sends its orders straight to Plumtill.
              </Text>
            )}
            {canCreateKey && (
              <Button
                label={connection.keyCreatedAt ? 'Replace store key' : 'Create store key'}
                icon="key"
                variant="tonal"
                isLoading={keyCreation.isPending}
                onPress={keyCreation.run}
              />
            )}
          </>
        )}
      </QueryState>
      {storeKey !== null && <StoreKeySheet storeKey={storeKey} onClose={() => setStoreKey(null)} />}
    </Card>
  );
}
