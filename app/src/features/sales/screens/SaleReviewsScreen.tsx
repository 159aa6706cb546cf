import type {SaleSummary} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {Card, ListRow} from '../../../components/ui';
import {useApiQuery, usePagedQuery} from '../../../hooks/useApiQuery';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useActiveBranch} from '../../../store/sessionStore';
import {SPACING} from '../../../utils/theme';
import {ReviewFindings} from '../components/ReviewFindings';
import {ReviewSheet} from '../components/ReviewSheet';

export function SaleReviewsScreen() {
  const branch = useActiveBranch();
  const query = usePagedQuery('listSales', [{branchId: branch.id, needsReview: true}]);
  const [selectedSale, setSelectedSale] = useState<SaleSummary | null>(null);
  return (
    <Screen
      title="Sales to review"
      subtitle={`Made offline at ${branch.name}`}
      isScrollable={false}>
      <PagedList
        query={query}
        getKey={sale => sale.id}
        renderItem={sale => (
          <FlaggedSaleCard summary={sale} onReview={() => setSelectedSale(sale)} />
        )}
        empty={
          <EmptyState
            icon="task-alt"
            tone="success"
            title="Nothing to review"
            message="A sale made offline shows here if stock, a price or the shift had changed by the time it synced."
          />
        }
      />
      {selectedSale && <ReviewSheet sale={selectedSale} onClose={() => setSelectedSale(null)} />}
    </Screen>
  );
}

function FlaggedSaleCard({summary, onReview}: {summary: SaleSummary; onReview: () => void}) {
  const navigation = useNavigation();
  const format = useBranchFormat(summary.branchId);
  // Only a stock conflict is described line by line.
  const {data: sale} = useApiQuery('getSale', [summary.id], {
    enabled: summary.reviewReasons.includes('stock_conflict'),
  });
  return (
    <Card aria-label={`Sale #${summary.number}`} style={styles.card}>
      <ListRow
        title={`Sale #${summary.number}`}
        subtitle={`${format.formatRelativeDateTime(summary.soldAt)} · ${summary.memberName}`}
        value={format.formatAmount(summary.total)}
        onPress={() => navigation.navigate('SaleDetail', {saleId: summary.id})}
      />
      <ReviewFindings sale={{...summary, lines: sale?.lines}} onReview={onReview} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: SPACING.sm, paddingTop: SPACING.xs}});
