import {EmptyState} from './EmptyState';

export function AccessDenied() {
  return (
    <EmptyState
      icon="lock-outline"
      title="You don't have access"
      message="Ask the owner if you need this for your work."
    />
  );
}
