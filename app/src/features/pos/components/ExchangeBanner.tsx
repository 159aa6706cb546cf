import {settleCredits} from '@plumtill/domain';
import {StyleSheet, View} from 'react-native';

import {Icon, IconButton, requestConfirmation, Text} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {createThemedStyles, SPACING} from '../../../utils/theme';
import {useCartState, usePos} from '../posContext';
import {describeCashAndCard, describeExchange} from '../wording';

export function ExchangeBanner() {
  const styles = useStyles();
  const {cancelExchange} = usePos();
  const {formatAmount} = useBranchFormat();
  const credits = useCartState(state => state.cart.credits);
  if (credits.length === 0) {
    return null;
  }
  const {credit, paybackCash, paybackCard} = settleCredits(0, credits);

  async function confirmCancellation(): Promise<void> {
    const refund = describeCashAndCard(paybackCash, paybackCard, formatAmount) || 'nothing';
    const isConfirmed = await requestConfirmation({
      title: 'Refund instead?',
      message: `The return is already recorded, so pay the customer back ${refund}.`,
      confirmLabel: 'Paid back',
      cancelLabel: 'Keep exchange',
    });
    if (isConfirmed) {
      await cancelExchange();
    }
  }

  return (
    <View style={styles.banner}>
      <Icon name="swap-horiz" size={20} color="info" />
      <Text variant="label" color="info" style={styles.text}>
        {describeExchange(credits)}: {formatAmount(credit)} credit
      </Text>
      <IconButton
        icon="close"
        iconSize={20}
        color="info"
        label="Cancel exchange"
        onPress={confirmCancellation}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.xs,
      backgroundColor: colors.infoTint,
    },
    text: {flex: 1},
  }),
);
