import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Button, Notice} from '../../../components/ui';
import {useShiftCloseBlockReason} from '../../../services/saleQueue/hooks';

export function QueuedSalesNotice({shiftId}: {shiftId: string}) {
  const navigation = useNavigation();
  const blockReason = useShiftCloseBlockReason(shiftId);
  return blockReason ? (
    <Notice
      tone="warning"
      icon="cloud-upload"
      title="These figures are not complete yet"
      message={blockReason}>
      <Button
        label="See queued sales"
        variant="outlined"
        isCompact
        onPress={() => navigation.navigate('QueuedSales')}
        style={styles.button}
      />
    </Notice>
  ) : null;
}

const styles = StyleSheet.create({button: {alignSelf: 'flex-start'}});
