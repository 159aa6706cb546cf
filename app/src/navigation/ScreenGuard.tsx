import {Fragment, type ReactNode} from 'react';

import {AccessDenied} from '../components/common/AccessDenied';
import {NoBranchState} from '../components/common/NoBranchState';
import {Screen} from '../components/common/Screen';
import {useHasUnsavedChanges} from '../hooks/useHasUnsavedChanges';
import {useMember, useOptionalBranch} from '../store/sessionStore';
import type {ScreenAccess} from './screenDefinition';

export function ScreenGuard({
  isPermitted,
  isBranchOptional,
  children,
}: ScreenAccess & {children: ReactNode}) {
  const member = useMember();
  const branch = useOptionalBranch();
  const hasUnsavedChanges = useHasUnsavedChanges();

  // A form that is being edited outlasts a revoked permission; the server refuses its save.
  if (isPermitted && !isPermitted(member) && !hasUnsavedChanges) {
    return (
      <Screen title="Plumtill">
        <AccessDenied />
      </Screen>
    );
  }
  if (isBranchOptional) {
    return children;
  }
  if (!branch) {
    return (
      <Screen>
        <NoBranchState />
      </Screen>
    );
  }
  // The key discards the screen's state, such as its filters, when the branch changes.
  return <Fragment key={branch.id}>{children}</Fragment>;
}
