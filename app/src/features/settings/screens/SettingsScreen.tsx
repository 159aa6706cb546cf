import {useState} from 'react';

import {AccountRow} from '../../../components/common/AccountRow';
import {Screen} from '../../../components/common/Screen';
import {SignOutButton} from '../../../components/common/SignOutButton';
import {ListCard, ListRow, Section} from '../../../components/ui';
import {isOwner} from '../../../navigation/screenDefinition';
import {refreshQueries} from '../../../services/queryClient';
import {useBusiness, useMember, usePermission} from '../../../store/sessionStore';
import {BusinessNameSheet} from '../components/BusinessNameSheet';
import {StoreConnectionCard} from '../components/StoreConnectionCard';

export function SettingsScreen() {
  const business = useBusiness();
  const canEdit = isOwner(useMember());
  const canManageOrders = usePermission('manage_orders');
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Screen title="Settings" onRefresh={refreshQueries}>
      <Section title="Business">
        <ListCard>
          <ListRow
            icon="storefront"
            title={business.name}
            subtitle="The name on your receipts"
            onPress={canEdit ? () => setIsRenaming(true) : undefined}
          />
        </ListCard>
      </Section>
      {canManageOrders && (
        <Section title="Online store">
          <StoreConnectionCard canCreateKey={canEdit} />
        </Section>
      )}
      <Section title="Your account">
        <ListCard>
          <AccountRow />
        </ListCard>
      </Section>
      <SignOutButton />
      {isRenaming && <BusinessNameSheet onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}
