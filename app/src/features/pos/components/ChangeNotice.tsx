import {ScrollView, StyleSheet} from 'react-native';

import {Button, Notice} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {RADIUS} from '../../../utils/theme';
import {useCartState, usePos} from '../posContext';
import {describeChange} from '../wording';

export function ChangeNotice() {
  const {dismissChanges} = usePos();
  const {formatAmount} = useBranchFormat();
  const changes = useCartState(state => state.changes);
  if (changes.length === 0) {
    return null;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.container}>
      <Notice
        tone="warning"
        title="The total has changed"
        message={changes.map(change => describeChange(change, formatAmount)).join('\n')}>
        <Button label="Got it" variant="outlined" isCompact onPress={dismissChanges} />
      </Notice>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 0, flexShrink: 0, maxHeight: 180, borderRadius: RADIUS.control},
});
