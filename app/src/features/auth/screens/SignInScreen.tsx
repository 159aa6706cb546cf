import {loginSchema} from '@plumtill/domain';
import {StyleSheet} from 'react-native';

import {FormTextField, useApiForm} from '../../../components/form';
import {Button, Divider} from '../../../components/ui';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useServices} from '../../../services/appServices';
import {startSession} from '../../../services/session';
import {AuthLayout} from '../components/AuthLayout';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const services = useServices();
  const {control, submit, isPending, setFocus} = useApiForm({
    schema: loginSchema,
    defaultValues: {email: '', password: ''},
    shouldConfirmLeave: false,
    request: async input => startSession(services, await services.api.login(input)),
  });

  return (
    <AuthLayout title="Welcome back">
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        kind="email"
        icon="mail-outline"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        kind="password"
        icon="lock-outline"
        enterKeyHint="go"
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
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({forgotPassword: {alignSelf: 'flex-end', margin: -10}});
