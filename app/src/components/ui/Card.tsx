import {type ReactNode, use} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {createThemedStyles, RADIUS, SPACING} from '../../utils/theme';
import {IsInColumnContext} from './Columns';
import {SpringPressable} from './SpringPressable';
import {Text} from './Text';

interface CardProps {
  title?: string;
  /** Makes the whole card one button, so it must not contain another control. */
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({title, style, children, ...props}: CardProps) {
  const styles = useStyles();
  const isInColumn = use(IsInColumnContext);
  const Container = props.onPress ? SpringPressable : View;
  return (
    <Container
      role={props.onPress ? 'button' : 'group'}
      {...props}
      style={[styles.card, isInColumn && styles.columnCard, style]}>
      {Boolean(title) && (
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      )}
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
    columnCard: {flexGrow: 1},
  }),
);
