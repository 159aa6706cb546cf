import {useSignOut} from '../../hooks/useSignOut';
import {Button} from '../ui';

export function SignOutButton() {
  const {isSigningOut, requestSignOut} = useSignOut();
  return (
    <Button
      label="Sign out"
      icon="logout"
      variant="outlined"
      isLoading={isSigningOut}
      onPress={requestSignOut}
    />
  );
}
