import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, SIZES, SPACING} from '../../utils/theme';
import {IconButton, type IconButtonProps} from './IconButton';

export type HeaderAction = Pick<
  IconButtonProps,
  'icon' | 'label' | 'caption' | 'onPress' | 'badgeCount' | 'disabled'
>;

interface HeaderBarProps {
  leadingAction?: HeaderAction;
  actions: HeaderAction[];
  children: ReactNode;
}

export function HeaderBar({leadingAction, actions, children}: HeaderBarProps) {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  // Both sides take the same width, which keeps the title centred.
  const sideStyle = [styles.side, {width: SIZES.touchTarget * Math.max(actions.length, 1)}];
  return (
    <View style={[styles.header, {paddingTop: top, paddingLeft: left, paddingRight: right}]}>
      <View style={sideStyle}>
        {leadingAction && <IconButton color="onHeader" {...leadingAction} />}
      </View>
      <View style={styles.title}>{children}</View>
      <View style={sideStyle}>
        {actions.map(action => (
          <IconButton key={action.label} color="onHeader" {...action} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    header: {zIndex: 1, flexDirection: 'row', alignItems: 'center', backgroundColor: colors.header},
    side: {flexDirection: 'row', marginHorizontal: SPACING.xs},
    title: {flex: 1, minHeight: SIZES.header, justifyContent: 'center'},
  }),
);
