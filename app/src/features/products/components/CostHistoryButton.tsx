import {formatVariantName, type Variant} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';

import {IconButton} from '../../../components/ui';

export function CostHistoryButton({variant}: {variant: Variant}) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="history"
      label={`Cost history of ${formatVariantName(variant)}`}
      onPress={() => navigation.navigate('CostHistory', {variantId: variant.id})}
    />
  );
}
