import {acceptInviteSchema} from '@plumtill/domain';

import {FormTextField, useApiForm} from '../../../components/form';
import {Button} from '../../../components/ui';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useServices} from '../../../services/appServices';
import {startSession} from '../../../services/session';
import {AuthLayout} from '../components/AuthLayout';
import {AUTH_FIELD_PROPS, getNextFieldProps} from '../fieldProps';
import {pastedLinkSchema} from '../pastedLinkSchema';

const formSchema = acceptInviteSchema.extend({token: pastedLinkSchema});

export function AcceptInviteScreen({route}: ScreenProps<'AcceptInvite'>) {
  const services = useServices();
  const linkToken = route.params?.token;
  const {control, submit, isPending, setFocus} = useApiForm({
    schema: formSchema,
    values: {token: linkToken ?? '', displayName: '', password: ''},
    request: async input => startSession(services, await services.api.acceptInvite(input)),
  });

  return (
    <AuthLayout
      title="Join your team"
      message="Your name goes on the receipts of the sales you make.">
      {!linkToken && (
        <FormTextField
          control={control}
          name="token"
          {...AUTH_FIELD_PROPS.link}
          {...getNextFieldProps(() => setFocus('displayName'))}
        />
      )}
      <FormTextField
        control={control}
        name="displayName"
        {...AUTH_FIELD_PROPS.displayName}
        {...getNextFieldProps(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        {...AUTH_FIELD_PROPS.newPassword}
        onSubmitEditing={submit}
      />
      <Button label="Accept invite" isLoading={isPending} onPress={submit} />
    </AuthLayout>
  );
}
