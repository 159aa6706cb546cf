import {usePreventRemoveContext, useRoute} from '@react-navigation/native';

/** Whether a form in the current screen holds edits, which unmounting it would lose. */
export function useHasUnsavedChanges(): boolean {
  const {preventedRoutes} = usePreventRemoveContext();
  return preventedRoutes[useRoute().key]?.preventRemove ?? false;
}
