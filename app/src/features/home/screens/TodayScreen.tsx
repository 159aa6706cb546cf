import {Screen} from '../../../components/common/Screen';
import {Text} from '../../../components/ui';
import {useMember} from '../../../store/sessionStore';

export function TodayScreen() {
  return (
    <Screen>
      <Text variant="title">Hello, {useMember().displayName}</Text>
    </Screen>
  );
}
