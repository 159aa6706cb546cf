import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useFailedSaleCount, useQueuedSaleCount} from '../../services/saleQueue/hooks';
import {useConnectionStore, useIsOnline} from '../../store/connectionStore';
import {formatCount} from '../../utils/formatNumber';
import {SIZES, SPACING, TONES, useTheme} from '../../utils/theme';
import {Icon, SlideIn, SpringPressable, type Status, Text} from '../ui';

const RECONNECTED_DURATION_MS = 2500;
const SYNC_GRACE_PERIOD_MS = 2500;

const STATUSES = {
  selling: {tone: 'warning', icon: 'cloud-off', label: 'Offline. Keep selling.'},
  readOnly: {tone: 'warning', icon: 'cloud-off', label: 'Offline. Read-only.'},
  reconnected: {tone: 'success', icon: 'cloud-done', label: 'Back online'},
  syncing: {tone: 'info', icon: 'sync', label: 'Syncing'},
  failed: {tone: 'danger', icon: 'sync-problem', label: 'Sync problem'},
} satisfies Record<string, Status>;

function useHasJustReconnected(): boolean {
  const [hasJustReconnected, setHasJustReconnected] = useState(false);
  useEffect(
    () => useConnectionStore.subscribe(({isOnline}) => setHasJustReconnected(isOnline)),
    [],
  );
  useEffect(() => {
    if (hasJustReconnected) {
      const timer = setTimeout(() => setHasJustReconnected(false), RECONNECTED_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [hasJustReconnected]);
  return hasJustReconnected;
}

export function ConnectionBanner({isUsableOffline}: {isUsableOffline?: boolean}) {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const routeName = useRoute().name;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const hasJustReconnected = useHasJustReconnected();
  const queuedSaleCount = useQueuedSaleCount();
  const failedSaleCount = useFailedSaleCount();
  // Every online sale is queued for a moment, which must not move the till's layout.
  const isSyncOverdue =
    useDebouncedValue(queuedSaleCount > 0, SYNC_GRACE_PERIOD_MS) && queuedSaleCount > 0;

  if (!isFocused || (isOnline && !hasJustReconnected && !isSyncOverdue && failedSaleCount === 0)) {
    return null;
  }
  const syncStatus = failedSaleCount > 0 ? STATUSES.failed : STATUSES.syncing;
  const onlineStatus = hasJustReconnected ? STATUSES.reconnected : syncStatus;
  const offlineStatus = isUsableOffline ? STATUSES.selling : STATUSES.readOnly;
  const {tone, icon, label} = isOnline ? onlineStatus : offlineStatus;
  const {foreground, background} = TONES[tone];
  return (
    <SlideIn initialOffset={-SIZES.touchTarget} style={{backgroundColor: colors[background]}}>
      <View role="status" aria-live="polite" style={styles.banner}>
        <Icon name={icon} size={18} color={foreground} />
        <Text variant="label" color={foreground} style={styles.label}>
          {label}
        </Text>
        {queuedSaleCount + failedSaleCount > 0 && routeName !== 'QueuedSales' && (
          <SpringPressable onPress={() => navigation.navigate('QueuedSales')} style={styles.link}>
            <Text variant="label" color={foreground}>
              {queuedSaleCount > 0
                ? `${formatCount(queuedSaleCount, 'sale')} queued`
                : `${formatCount(failedSaleCount, 'sale')} to check`}
            </Text>
            <Icon name="chevron-right" size={18} color={foreground} />
          </SpringPressable>
        )}
      </View>
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  label: {flex: 1},
  link: {minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center'},
});
