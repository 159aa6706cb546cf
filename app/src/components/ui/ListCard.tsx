import {Children, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../utils/theme';
import {Card} from './Card';
import {Divider} from './Divider';

/** A card of ListRows, with a divider between each two. */
export function ListCard({children}: {children: ReactNode}) {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 0, paddingVertical: SPACING.xs}});
