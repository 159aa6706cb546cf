import {formatVariantName} from '@plumtill/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {createThemedStyles, SPACING} from '../../../utils/theme';
import {Card, FieldError, IconButton, type Status, StatusChip, Text} from '../../ui';
import type {LineProps} from './LineFields';

interface LineCardProps extends LineProps {
  caption: string;
  status?: Status;
  amount?: string;
  isRemovable?: boolean;
  /** Laid side by side. */
  fields: ReactNode;
  children?: ReactNode;
}

export function LineCard({
  store,
  line,
  caption,
  status,
  amount,
  isRemovable,
  fields,
  children,
}: LineCardProps) {
  const styles = useStyles();
  const isRevealed = useStore(store, state => state.revealedLine?.key === line.key);
  const name = formatVariantName(line.variant);
  return (
    <Card aria-label={name} style={[styles.card, isRevealed && styles.revealed]}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text variant="strong">{name}</Text>
          <View style={[styles.header, styles.details]}>
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
              {caption}
            </Text>
            {status && <StatusChip {...status} />}
            {amount !== undefined && (
              <Text weight="bold" isTabular>
                {amount}
              </Text>
            )}
          </View>
        </View>
        {isRemovable && (
          <IconButton
            icon="delete-outline"
            iconSize={20}
            color="textSecondary"
            label={`Remove ${name}`}
            onPress={() => store.removeLines([line.key])}
            style={styles.removeButton}
          />
        )}
      </View>
      <View style={styles.fields}>{fields}</View>
      <FieldError message={line.errors?.variant} />
      {children}
    </Card>
  );
}

/** A read-only value among a LineCard's fields. */
export function LineFigure({label, value}: {label: string; value: string}) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={useStyles().figure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="strong" isTabular>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    card: {gap: 6, padding: 10, borderWidth: 2, borderColor: colors.card},
    revealed: {borderColor: colors.accent},
    header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    fill: {flex: 1},
    figure: {flexShrink: 1, padding: 6},
    // As high as a status, so the stepper stays under the thumb when one appears.
    details: {minHeight: 26},
    removeButton: {marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs},
    fields: {flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md},
  }),
);
