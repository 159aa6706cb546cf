import {signUpSchema} from '@plumtill/domain';

import {FormTextField, useApiForm} from '../../../components/form';
import {Button} from '../../../components/ui';
import {useServices} from '../../../services/appServices';
import {startSession} from '../../../services/session';
import {AuthLayout} from '../components/AuthLayout';
import {AUTH_FIELD_PROPS, getNextFieldProps} from '../fieldProps';

export function SignUpScreen() {
  const services = useServices();
  const {control, submit, isPending, setFocus} = useApiForm({
    schema: signUpSchema,
    defaultValues: {businessName: '', displayName: '', email: '', password: ''},
    request: async input => startSession(services, await services.api.signUp(input)),
  });

  return (
    <AuthLayout title="Create your business" message="You can invite your team afterwards.">
      <FormTextField
        control={control}
        name="businessName"
        label="Business name"
        icon="storefront"
        autoCapitalize="words"
        {...getNextFieldProps(() => setFocus('displayName'))}
      />
      <FormTextField
        control={control}
        name="displayName"
        {...AUTH_FIELD_PROPS.displayName}
        {...getNextFieldProps(() => setFocus('email'))}
      />
      <FormTextField
        control={control}
        name="email"
        {...AUTH_FIELD_PROPS.email}
        {...getNextFieldProps(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        {...AUTH_FIELD_PROPS.newPassword}
        onSubmitEditing={submit}
      />
      <Button label="Create business" isLoading={isPending} onPress={submit} />
    </AuthLayout>
  );
}
