import {resetPasswordSchema} from '@plumtill/domain';

import {FormTextField, useApiForm} from '../../../components/form';
import {Button} from '../../../components/ui';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {AuthLayout} from '../components/AuthLayout';
import {AUTH_FIELD_PROPS, getNextFieldProps} from '../fieldProps';
import {pastedLinkSchema} from '../pastedLinkSchema';

const formSchema = resetPasswordSchema.extend({token: pastedLinkSchema});

export function ResetPasswordScreen({navigation, route}: ScreenProps<'ResetPassword'>) {
  const api = useApi();
  const linkToken = route.params?.token;
  const {control, submit, isPending, setFocus} = useApiForm({
    schema: formSchema,
    values: {token: linkToken ?? '', password: ''},
    request: input => api.resetPassword(input),
    successMessage: 'Password changed. Sign in with the new one.',
    onSuccess: () => navigation.popTo('SignIn'),
  });

  return (
    <AuthLayout title="Choose a new password" message="This signs you out on every device.">
      {!linkToken && (
        <FormTextField
          control={control}
          name="token"
          {...AUTH_FIELD_PROPS.link}
          {...getNextFieldProps(() => setFocus('password'))}
        />
      )}
      <FormTextField
        control={control}
        name="password"
        {...AUTH_FIELD_PROPS.newPassword}
        label="New password"
        onSubmitEditing={submit}
      />
      <Button label="Change password" isLoading={isPending} onPress={submit} />
    </AuthLayout>
  );
}
