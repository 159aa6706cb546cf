import Constants from 'expo-constants';

import {AccountRow} from '../../../components/common/AccountRow';
import {Screen} from '../../../components/common/Screen';
import {SignOutButton} from '../../../components/common/SignOutButton';
import {ListCard, ListRow, Section, Text} from '../../../components/ui';
import {MODULE_GROUPS, MODULE_LINKS} from '../../../navigation/modules';
import {type ScreenProps, useCanOpen} from '../../../navigation/screenDefinition';
import {useQueuedSaleCount} from '../../../services/saleQueue/hooks';
import {useBusiness, useOptionalBranch} from '../../../store/sessionStore';
import {formatCount} from '../../../utils/formatNumber';

export function MoreScreen({navigation}: ScreenProps<'More'>) {
  const business = useBusiness();
  const branch = useOptionalBranch();
  const canOpen = useCanOpen();
  const queuedSaleCount = useQueuedSaleCount();
  const groups = MODULE_GROUPS.map(title => ({
    title,
    links: MODULE_LINKS.filter(link => link.group === title && canOpen(link.route)),
  })).filter(group => group.links.length > 0);

  return (
    <Screen>
      <ListCard>
        <ListRow
          icon="storefront"
          title={business.name}
          subtitle={branch?.name ?? 'No branch yet'}
          onPress={() => navigation.navigate('BranchPicker')}
        />
        <AccountRow />
      </ListCard>
      {groups.map(({title, links}) => (
        <Section key={title} title={title}>
          <ListCard>
            {links.map(({route, icon, label}) => (
              <ListRow
                key={route}
                icon={icon}
                title={label}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      {branch && canOpen('QueuedSales') && (
        <Section title="This device">
          <ListCard>
            <ListRow
              icon="cloud-upload"
              title="Queued sales"
              subtitle={`${queuedSaleCount > 0 ? formatCount(queuedSaleCount, 'sale') : 'Nothing'} waiting to sync`}
              onPress={() => navigation.navigate('QueuedSales')}
            />
          </ListCard>
        </Section>
      )}
      <SignOutButton />
      <Text variant="caption" color="textSecondary" align="center">
        Plumtill {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
