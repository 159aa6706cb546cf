import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Card, IconBadge, Section, SpringPressable, Text} from '../../../components/ui';
import {MODULE_LINKS} from '../../../navigation/modules';
import {useCanOpen} from '../../../navigation/screenDefinition';
import {SPACING} from '../../../utils/theme';

export function ModuleTiles() {
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  return (
    <Section title="Your shop">
      <Card style={styles.grid}>
        {MODULE_LINKS.filter(link => canOpen(link.route)).map(({route, icon, label}) => (
          <SpringPressable
            key={route}
            onPress={() => navigation.navigate(route)}
            style={styles.tile}>
            <IconBadge icon={icon} size={48} />
            <Text variant="caption" weight="semiBold" align="center" maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </SpringPressable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  tile: {width: '25%', alignItems: 'center', gap: 6, paddingVertical: SPACING.sm},
});
