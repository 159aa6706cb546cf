import {loginSchema} from '@plumtill/domain';
import {StyleSheet} from 'react-native';

import {FormTextField, useApiForm} from '../../../components/form';
import {Button, Divider} from '../../../components/ui';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useServices} from '../../../services/appServices';
import {startSession} from '../../../services/session';
import {SPACING} from '../../../utils/theme';
import {AuthLayout} from '../components/AuthLayout';
import {AUTH_FIELD_PROPS, getNextFieldProps} from '../fieldProps';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const services = useServices();
  const {control, submit, isPending, setFocus} = useApiForm({
    schema: loginSchema,
    defaultValues: {email: '', password: ''},
    shouldConfirmLeave: false,
    request: async input => startSession(services, await services.api.login(input)),
  });

  return (
    <AuthLayout title="Welcome back" isInitialScreen>
      <FormTextField
        control={control}
        name="email"
        {...AUTH_FIELD_PROPS.email}
        {...getNextFieldProps(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        {...AUTH_FIELD_PROPS.password}
        onSubmitEditing={submit}
      />
      <Button
        label="Forgot your password?"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('ForgotPassword')}
        style={styles.forgotPassword}
      />
      <Button label="Sign in" isLoading={isPending} onPress={submit} />
      <Divider />
      <Button
        label="Create a business"
        variant="outlined"
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        label="I have an invite"
        variant="text"
        onPress={() => navigation.navigate('AcceptInvite')}
        style={styles.invite}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {alignSelf: 'flex-end', margin: -SPACING.md},
  invite: {marginVertical: -SPACING.md},
});
