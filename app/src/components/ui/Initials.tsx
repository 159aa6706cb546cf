import {StyleSheet, View} from 'react-native';

import {Text} from './Text';

const SIZE = 38;

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [name];
  return words
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function Initials({name, color}: {name: string; color: string}) {
  return (
    <View aria-hidden style={[styles.badge, {backgroundColor: color}]}>
      <Text variant="label" weight="bold" color="onAccent" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE * 0.3,
  },
});
