import {
  hasPermission,
  type InviteMemberInput,
  inviteMemberSchema,
  type Member,
  type Permission,
  PERMISSIONS,
  ROLE_PERMISSIONS,
} from '@plumtill/domain';
import {StackActions, useNavigation} from '@react-navigation/native';

import {Screen} from '../../../components/common/Screen';
import {FormTextField, useApiForm, useFormField} from '../../../components/form';
import {Button, FieldError, Section, SegmentedTabs, showToast, Text} from '../../../components/ui';
import {useBranchOptions} from '../../../hooks/useBranchOptions';
import {useApi} from '../../../services/appServices';
import {useActiveBranch, useMember} from '../../../store/sessionStore';
import {ROLE_LABELS} from '../../../utils/roleLabels';
import {PERMISSION_GROUPS, PERMISSION_LABELS} from '../permissionLabels';
import {ActivationButton} from './ActivationButton';
import {MemberStatusNotice, reportInviteDelivery} from './MemberStatusNotice';
import {SwitchList} from './SwitchList';

type StaffRole = InviteMemberInput['role'];

const STAFF_ROLES: StaffRole[] = ['cashier', 'manager'];
const ROLE_OPTIONS = STAFF_ROLES.map(role => ({value: role, label: ROLE_LABELS[role]}));

/** Invites a new member, or edits member. */
export function MemberForm({member}: {member?: Member}) {
  const api = useApi();
  const navigation = useNavigation();
  const editor = useMember();
  const branchOptions = useBranchOptions();
  const activeBranch = useActiveBranch();
  const canGrant = (permission: Permission) =>
    hasPermission(editor, permission) || Boolean(member?.permissions.includes(permission));
  const getBundle = (role: StaffRole) => ROLE_PERMISSIONS[role].filter(canGrant);

  const form = useApiForm({
    schema: inviteMemberSchema,
    values: {
      email: member?.email ?? '',
      role: member?.role === 'manager' ? 'manager' : 'cashier',
      branchIds: member?.branchIds ?? [activeBranch.id],
      permissions: member?.permissions ?? getBundle('cashier'),
    },
    request: ({email, ...access}, id) =>
      member ? api.updateMember(member.id, access) : api.inviteMember({...access, email, id}),
    onSuccess: savedMember => {
      if (member) {
        showToast('User saved');
      } else {
        reportInviteDelivery(savedMember);
      }
      if (!member && savedMember.inviteStatus === 'failed') {
        navigation.dispatch(StackActions.replace('MemberForm', {memberId: savedMember.id}));
      } else {
        navigation.goBack();
      }
    },
  });
  const role = useFormField(form.control, 'role');
  const branchIds = useFormField(form.control, 'branchIds');
  const permissions = useFormField(form.control, 'permissions');
  const permissionOptions = PERMISSIONS.filter(canGrant).map(permission => ({
    value: permission,
    ...PERMISSION_LABELS[permission],
  }));

  return (
    <Screen
      title={member?.displayName ?? 'Invite user'}
      subtitle={member?.authUserId ? member.email : undefined}
      footer={
        <Button
          label={member ? 'Save user' : 'Send invite'}
          isLoading={form.isPending}
          onPress={form.submit}
        />
      }>
      {member ? (
        <MemberStatusNotice member={member} />
      ) : (
        <FormTextField
          control={form.control}
          name="email"
          label="E-mail"
          kind="email"
          icon="mail-outline"
          autoComplete="off"
          hint="They get a link to choose their own password."
        />
      )}
      <Section title="Role">
        <SegmentedTabs
          options={ROLE_OPTIONS}
          value={role.value}
          onChange={selectedRole => {
            if (selectedRole !== role.value) {
              role.onChange(selectedRole);
              permissions.onChange(getBundle(selectedRole));
            }
          }}
        />
        <Text variant="caption" color="textSecondary">
          The role sets the permissions below. You can change any of them.
        </Text>
      </Section>
      <Section title="Branches">
        <SwitchList
          options={branchOptions}
          values={branchIds.value}
          onChange={branchIds.onChange}
        />
        <FieldError message={branchIds.error} />
      </Section>
      {PERMISSION_GROUPS.map(group => {
        const options = permissionOptions.filter(option => option.group === group);
        return (
          options.length > 0 && (
            <Section key={group} title={group}>
              <SwitchList
                options={options}
                values={permissions.value ?? []}
                onChange={permissions.onChange}
              />
            </Section>
          )
        );
      })}
      {member && <ActivationButton member={member} />}
    </Screen>
  );
}
