import type {Onboarding} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Button, Card, Icon, ListRow, Text} from '../../../components/ui';
import {createThemedStyles, RADIUS, SPACING} from '../../../utils/theme';

const STEPS = {
  branch: {title: 'Add a branch', hint: 'Your shop, its currency and tax', route: 'BranchForm'},
  warehouse: {title: 'Add a warehouse', hint: 'Where you keep your stock', route: 'WarehouseForm'},
  category: {title: 'Add a category', hint: 'Groups products at the till', route: 'CategoryForm'},
  product: {title: 'Add a product', hint: 'With its sizes and colours', route: 'ProductForm'},
  member: {title: 'Add a user', hint: 'Invite a cashier or a manager', route: 'MemberForm'},
} as const;

interface OnboardingChecklistProps {
  steps: Onboarding['steps'];
  onDismiss: () => void;
}

export function OnboardingChecklist({steps, onDismiss}: OnboardingChecklistProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const completedCount = steps.filter(step => step.completed).length;
  const nextStepKey = steps.find(step => !step.completed)?.key;

  return (
    <Card aria-label="Set up your shop">
      <View style={styles.row}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.fill}>
          Set up your shop
        </Text>
        <Text variant="label" color="textSecondary">
          {completedCount} of {steps.length} done
        </Text>
      </View>
      <View style={styles.progress}>
        {steps.map(({key}, index) => (
          <View
            key={key}
            style={[styles.segment, index < completedCount && styles.completedSegment]}
          />
        ))}
      </View>
      <View>
        {steps.map(({key, completed}, index) => {
          const {title, hint, route} = STEPS[key];
          const isNext = key === nextStepKey;
          return completed ? (
            <View
              key={key}
              accessible
              role="group"
              aria-label={`${title}: done`}
              style={[styles.row, styles.completedRow]}>
              <View style={[styles.marker, styles.completedMarker]}>
                <Icon name="check" size={18} color="success" />
              </View>
              <Text color="textSecondary" style={styles.completedTitle}>
                {title}
              </Text>
            </View>
          ) : (
            <ListRow
              key={key}
              title={title}
              subtitle={hint}
              leading={
                <View style={[styles.marker, isNext && styles.nextMarker]}>
                  <Text variant="label" color={isNext ? 'onPrimary' : 'primary'}>
                    {index + 1}
                  </Text>
                </View>
              }
              onPress={() => navigation.navigate(route)}
            />
          );
        })}
      </View>
      {nextStepKey === 'member' && (
        <Button label="I work alone, hide this" variant="tonal" isCompact onPress={onDismiss} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
    fill: {flex: 1},
    progress: {flexDirection: 'row', gap: SPACING.xs},
    segment: {flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.tint},
    completedSegment: {backgroundColor: colors.accent},
    completedRow: {paddingVertical: SPACING.xs},
    completedTitle: {textDecorationLine: 'line-through'},
    marker: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.tint,
    },
    nextMarker: {backgroundColor: colors.primary},
    completedMarker: {backgroundColor: colors.successTint},
  }),
);
