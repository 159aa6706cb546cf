import {LEDGER_ENTRY_KINDS, type LedgerEntryKind, toDecimal} from '@plumtill/domain';
import {useState} from 'react';

import {DateRangePicker} from '../../../components/common/DateRangePicker';
import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {Button, Chip, ChipRow, Columns, FigureCard, Select} from '../../../components/ui';
import {usePagedQuery} from '../../../hooks/useApiQuery';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useBranchOptions} from '../../../hooks/useBranchOptions';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useActiveBranch} from '../../../store/sessionStore';
import type {DateRange} from '../../../utils/formatDate';
import {LedgerEntryRow} from '../components/LedgerEntryRow';
import {ENTRY_KINDS} from '../entryKinds';

export function LedgerScreen({navigation}: ScreenProps<'Ledger'>) {
  const branchOptions = useBranchOptions();
  const [branchId, setBranchId] = useState(useActiveBranch().id);
  const [kind, setKind] = useState<LedgerEntryKind>();
  const [range, setRange] = useState<DateRange | null>(null);
  const format = useBranchFormat(branchId);
  const query = usePagedQuery('listLedgerEntries', [{branchId, kind, ...range}]);
  const balance = query.data?.pages[0]?.balance;

  function clearFilters() {
    setKind(undefined);
    setRange(null);
  }

  const header = (
    <>
      {branchOptions.length > 1 && (
        <Select
          label="Branch"
          isLabelHidden
          icon="storefront"
          options={branchOptions}
          value={branchId}
          onChange={setBranchId}
        />
      )}
      <FigureCard
        isLarge
        label="Balance"
        icon="account-balance-wallet"
        value={balance ? format.formatAmount(balance) : '–'}
        valueColor={balance && toDecimal(balance).lt(0) ? 'danger' : 'text'}
        caption="All money in, less all money out"
      />
      <ChipRow>
        <DateRangePicker
          branchId={branchId}
          value={range}
          onChange={setRange}
          onClear={() => setRange(null)}
        />
        {LEDGER_ENTRY_KINDS.map(option => (
          <Chip
            key={option}
            label={ENTRY_KINDS[option].filterLabel}
            isSelected={option === kind}
            onPress={() => setKind(option === kind ? undefined : option)}
          />
        ))}
      </ChipRow>
    </>
  );

  const emptyState =
    kind || range ? (
      <EmptyState
        icon="search-off"
        title="No entries match"
        message="Try other dates or another kind."
        action={{label: 'Show all entries', onPress: clearFilters}}
      />
    ) : (
      <EmptyState
        icon="account-balance-wallet"
        title="No entries yet"
        message="Sales, refunds and purchases appear here by themselves. Add rent, wages and other money below."
      />
    );

  return (
    <Screen
      title="Finance"
      isScrollable={false}
      footer={
        <Columns>
          <Button
            label="Add income"
            variant="outlined"
            onPress={() => navigation.navigate('LedgerEntryForm', {branchId, kind: 'income'})}
          />
          <Button
            label="Add expense"
            onPress={() => navigation.navigate('LedgerEntryForm', {branchId, kind: 'expense'})}
          />
        </Columns>
      }>
      <PagedList
        query={query}
        getKey={entry => entry.id}
        header={header}
        empty={emptyState}
        renderItem={entry => <LedgerEntryRow entry={entry} />}
      />
    </Screen>
  );
}
