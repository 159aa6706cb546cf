import {Fragment, type ReactNode} from 'react';

import {AccessDenied} from '../components/common/AccessDenied';
import {ErrorBoundary} from '../components/common/ErrorBoundary';
import {NoBranchState} from '../components/common/NoBranchState';
import {Screen} from '../components/common/Screen';
import {useHasUnsavedChanges} from '../hooks/useHasUnsavedChanges';
import {useMember, useOptionalBranch} from '../store/sessionStore';
import type {ScreenAccess} from './screenDefinition';

type ScreenGuardProps = ScreenAccess & {children: ReactNode};

function FallbackScreen({children}: {children: ReactNode}) {
  return <Screen title="Plumtill">{children}</Screen>;
}

/** Each screen has its own ErrorBoundary, so the till stays reachable when another screen fails. */
export function ScreenGuard(props: ScreenGuardProps) {
  return (
    <ErrorBoundary FallbackLayout={FallbackScreen}>
      <AccessGuard {...props} />
    </ErrorBoundary>
  );
}

function AccessGuard({isPermitted, isBranchOptional, children}: ScreenGuardProps) {
  const member = useMember();
  const branch = useOptionalBranch();
  const hasUnsavedChanges = useHasUnsavedChanges();

  // A form that is being edited outlasts a revoked permission; the server refuses its save.
  if (isPermitted && !isPermitted(member) && !hasUnsavedChanges) {
    return (
      <FallbackScreen>
        <AccessDenied />
      </FallbackScreen>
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
