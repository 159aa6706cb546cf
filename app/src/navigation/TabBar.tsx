import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';

import {Icon, SpringPressable, Text} from '../components/ui';
import {createThemedStyles, RADIUS, SIZES, SPACING} from '../utils/theme';
import {useCanOpen} from './screenDefinition';
import {TABS} from './tabs';

const BAR_HEIGHT = 70;
const SELL_BUTTON_SIZE = 60;
const SELL_BUTTON_RISE = 18;

/** Takes its own space in the layout, the raised button included, so it never covers content. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const canOpen = useCanOpen();
  // More takes the width of a hidden Purchases tab, which keeps Sell in the centre.
  const doubleWidthTabName = canOpen('Sell') && !canOpen('Purchases') && 'More';
  return (
    <View style={[styles.container, {paddingBottom: Math.max(insets.bottom, SPACING.sm)}]}>
      <View role="tablist" style={styles.tabs}>
        <View style={styles.bar} />
        {TABS.filter(tab => canOpen(tab.name)).map(({name, icon}) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <SpringPressable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, name === doubleWidthTabName && styles.doubleWidthTab]}>
              {name === 'Sell' ? (
                <View style={styles.sellButton}>
                  <Icon name={icon} size={28} color="onAccent" />
                </View>
              ) : (
                <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                  <Icon name={icon} color={color} />
                </View>
              )}
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'semiBold'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}>
                {name}
              </Text>
            </SpringPressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) =>
  StyleSheet.create({
    container: {alignItems: 'center', paddingHorizontal: 10, backgroundColor: colors.page},
    tabs: {
      width: '100%',
      maxWidth: SIZES.sheet,
      height: BAR_HEIGHT + SELL_BUTTON_RISE,
      flexDirection: 'row',
    },
    bar: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      height: BAR_HEIGHT,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
    tab: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingBottom: 10},
    doubleWidthTab: {flex: 2},
    indicator: {
      paddingHorizontal: 14,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
    },
    selectedIndicator: {backgroundColor: colors.tint},
    sellButton: {
      width: SELL_BUTTON_SIZE,
      height: SELL_BUTTON_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.accent,
      boxShadow: shadows.floating,
    },
  }),
);
