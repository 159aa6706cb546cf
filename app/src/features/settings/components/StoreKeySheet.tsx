import {Share} from 'react-native';

import {Button, Card, Notice, Section, Sheet, showToast, Text} from '../../../components/ui';
import {useServices} from '../../../services/appServices';

interface StoreKeySheetProps {
  storeKey: string;
  onClose: () => void;
}

export function StoreKeySheet({storeKey, onClose}: StoreKeySheetProps) {
  const {apiUrl} = useServices();

  function shareKey() {
    Share.share({message: storeKey}).catch(() => showToast('Select the key to copy it.', 'info'));
  }

  return (
    <Sheet
      title="Your store key"
      onClose={onClose}
      footer={
        <>
          <Button label="Copy or share" icon="ios-share" variant="outlined" onPress={shareKey} />
          <Button label="I've saved it" onPress={onClose} />
        </>
      }>
      <Notice
        tone="warning"
        message="This key is shown only once. Give it to whoever runs your online store, and to nobody else."
      />
      <Card>
        <Text testID="store-key" variant="label" selectable>
          {storeKey}
        </Text>
      </Card>
      <Section title="For your developer">
        <Card>
          <Text variant="detail" color="textSecondary" selectable>
            Send each order to {apiUrl}/online-orders/inbound, with the key in the X-Store-Key
            header.
          </Text>
        </Card>
      </Section>
    </Sheet>
  );
}
