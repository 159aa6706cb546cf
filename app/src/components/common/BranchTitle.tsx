import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useBusiness, useOptionalBranch, usePermission} from '../../store/sessionStore';
import {SIZES, SPACING} from '../../utils/theme';
import {Icon, SpringPressable, Text} from '../ui';

export function BranchTitle() {
  const navigation = useNavigation();
  const business = useBusiness();
  const branch = useOptionalBranch();
  const canSell = usePermission('sell');
  const hasOpenShift = false; //WIRE

  if (!branch) {
    return (
      <Text role="heading" variant="title" color="onHeader" align="center" numberOfLines={1}>
        {business.name}
      </Text>
    );
  }
  const shiftStatus = hasOpenShift ? 'Shift open' : 'No open shift';
  const shiftColor = hasOpenShift ? 'onHeaderSuccess' : 'onHeaderSecondary';
  return (
    <SpringPressable
      aria-label={`${branch.name}, switch branch`}
      accessibilityHint={canSell ? shiftStatus : undefined}
      onPress={() => navigation.navigate('BranchPicker')}
      style={styles.button}>
      <View style={styles.row}>
        <Text variant="title" color="onHeader" numberOfLines={1} style={styles.name}>
          {branch.name}
        </Text>
        <Icon name="expand-more" size={20} color="onHeaderSecondary" />
      </View>
      {canSell && (
        <View style={styles.row}>
          <Icon name={hasOpenShift ? 'lock-open' : 'lock-outline'} size={12} color={shiftColor} />
          <Text variant="caption" weight="semiBold" color={shiftColor}>
            {shiftStatus}
          </Text>
        </View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
  },
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs},
  name: {flexShrink: 1},
});
