import {type ReactNode, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {Icon, Text} from '../../../components/ui';
import {createThemedStyles, RADIUS, SPACING} from '../../../utils/theme';

const ACTION_WIDTH = 160;

const renderAction = () => <RemoveAction />;

export function SwipeToRemove({onRemove, children}: {onRemove: () => void; children: ReactNode}) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(): void {
    // The list recycles this row for another line.
    swipeableRef.current?.reset();
    onRemove();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpen={handleOpen}
      childrenContainerStyle={styles.content}>
      {children}
    </Swipeable>
  );
}

function RemoveAction() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.action}>
      <Icon name="delete-outline" color="danger" />
      <Text variant="label" color="danger">
        Remove
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    content: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
    action: {
      width: ACTION_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      marginRight: SPACING.lg,
      marginVertical: SPACING.xs,
      borderRadius: RADIUS.card,
      backgroundColor: colors.dangerTint,
    },
  }),
);
