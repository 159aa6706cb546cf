import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useOpenShift} from '../../services/openShift/hooks';
import {useBusiness, useOptionalBranch, usePermission} from '../../store/sessionStore';
import {SIZES, SPACING} from '../../utils/theme';
import {Icon, SpringPressable, Text} from '../ui';

export function BranchTitle() {
  const navigation = useNavigation();
  const business = useBusiness();
  const branch = useOptionalBranch();
  const canSell = usePermission('sell');

  if (!branch) {
    return (
      <Text role="heading" variant="title" color="onHeader" align="center" numberOfLines={1}>
        {business.name}
      </Text>
    );
  }
  return (
    <SpringPressable
      accessibilityHint="Switches branch"
      onPress={() => navigation.navigate('BranchPicker')}
      style={styles.button}>
      <View style={styles.row}>
        <Text variant="title" color="onHeader" numberOfLines={1} style={styles.name}>
          {branch.name}
        </Text>
        <Icon name="expand-more" size={20} color="onHeaderSecondary" />
      </View>
      {canSell && <ShiftStatus />}
    </SpringPressable>
  );
}

function ShiftStatus() {
  const {shift, status} = useOpenShift();
  const color = shift ? 'onHeaderSuccess' : 'onHeaderSecondary';
  return (
    <View style={styles.row}>
      {status === 'ready' && (
        <>
          <Icon name={shift ? 'lock-open' : 'lock'} size={12} color={color} />
          <Text variant="caption" weight="semiBold" color={color}>
            {shift ? 'Shift open' : 'No open shift'}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
  },
  row: {
    minHeight: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  name: {flexShrink: 1},
});
