import {requestPasswordResetSchema} from '@plumtill/domain';
import {useState} from 'react';

import {FormTextField, useApiForm} from '../../../components/form';
import {Button, Notice} from '../../../components/ui';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {AuthLayout} from '../components/AuthLayout';
import {AUTH_FIELD_PROPS} from '../fieldProps';

export function ForgotPasswordScreen({navigation}: ScreenProps<'ForgotPassword'>) {
  const api = useApi();
  const [recipient, setRecipient] = useState<string | null>(null);
  const {control, submit, isPending} = useApiForm({
    schema: requestPasswordResetSchema,
    defaultValues: {email: ''},
    shouldConfirmLeave: false,
    request: input => api.requestPasswordReset(input),
    onSuccess: (_result, {email}) => setRecipient(email),
  });

  return (
    <AuthLayout title="Reset your password" message="We'll e-mail you a link to choose a new one.">
      <FormTextField
        control={control}
        name="email"
        {...AUTH_FIELD_PROPS.email}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {recipient !== null && (
        <Notice
          tone="success"
          title="Check your inbox"
          message={`If ${recipient} has an account, a link is on its way.`}
        />
      )}
      <Button
        label={recipient ? 'Send again' : 'Send link'}
        isLoading={isPending}
        onPress={submit}
      />
      <Button
        label="I have a link"
        variant="text"
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </AuthLayout>
  );
}
