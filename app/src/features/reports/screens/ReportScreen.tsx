import {type Branch, LIMITS, type ReportQuery} from '@plumtill/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {DateRangePicker} from '../../../components/common/DateRangePicker';
import {Screen} from '../../../components/common/Screen';
import {Columns, type Option, SegmentedTabs, Select} from '../../../components/ui';
import {useApiQuery} from '../../../hooks/useApiQuery';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useBranchOptions} from '../../../hooks/useBranchOptions';
import {refreshQueries} from '../../../services/queryClient';
import {useActiveBranch, useBranches} from '../../../store/sessionStore';
import {getPresetRange} from '../../../utils/datePresets';
import {SPACING} from '../../../utils/theme';
import {QuantityList} from '../components/QuantityList';
import {SalesReport} from '../components/SalesReport';

type ReportTab = 'sales' | 'quantities';

const TABS: Option<ReportTab>[] = [
  {value: 'sales', label: 'Sales'},
  {value: 'quantities', label: 'Quantities'},
];

/** A report covers one currency, so "all branches" is one option per currency. */
function getCurrencyOptions(branches: Branch[]): Option<string>[] {
  const currencies = [...new Set(branches.map(branch => branch.currency))];
  return currencies.map(currency => ({
    value: currency,
    label: currencies.length > 1 ? `All ${currency} branches` : 'All branches',
  }));
}

export function ReportScreen() {
  const today = useBranchFormat().getToday();
  const currencyOptions = getCurrencyOptions(useBranches());
  const branchOptions = useBranchOptions();
  const members = useApiQuery('listMembers', [{limit: LIMITS.pageSize}]).data?.items ?? [];
  const [tab, setTab] = useState<ReportTab>('sales');
  const [range, setRange] = useState(() => getPresetRange('last30Days', today));
  const [branchIdOrCurrency, setBranchIdOrCurrency] = useState(useActiveBranch().id);
  const [memberId, setMemberId] = useState('');

  const isCurrency = currencyOptions.some(option => option.value === branchIdOrCurrency);
  const filters: ReportQuery = {
    ...range,
    ...(isCurrency ? {currency: branchIdOrCurrency} : {branchId: branchIdOrCurrency}),
    memberId: memberId || undefined,
  };
  const memberOptions = members
    .filter(member => member.inviteStatus === 'accepted')
    .map(member => ({value: member.id, label: member.displayName}));

  const toolbar = (
    <>
      <Columns>
        <Select
          label="Branch"
          isLabelHidden
          options={[...currencyOptions, ...branchOptions]}
          value={branchIdOrCurrency}
          onChange={setBranchIdOrCurrency}
        />
        <Select
          label="User"
          isLabelHidden
          options={[{value: '', label: 'All users'}, ...memberOptions]}
          value={memberId}
          onChange={setMemberId}
        />
      </Columns>
      <View style={styles.row}>
        <DateRangePicker branchId={filters.branchId} value={range} onChange={setRange} />
        <SegmentedTabs options={TABS} value={tab} onChange={setTab} style={styles.tabs} />
      </View>
    </>
  );

  return (
    <Screen
      title="Reports"
      toolbar={toolbar}
      isScrollable={tab === 'sales'}
      onRefresh={refreshQueries}>
      {tab === 'sales' ? <SalesReport filters={filters} /> : <QuantityList filters={filters} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md},
  // Without flexBasis, Yoga measures the tabs at the row's full width and wraps them.
  tabs: {flexGrow: 1, flexBasis: 170},
});
