import {hasAnyPermission, type Member, type Permission} from '@plumtill/domain';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';
import {type ComponentType, createContext, use} from 'react';

import {useMember} from '../store/sessionStore';
import type {RootStackParamList, TabParamList} from './routes';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}

export type RouteName = Exclude<keyof RootStackParamList, 'Tabs'> | keyof TabParamList;

export type ScreenProps<Name extends RouteName> = Name extends keyof TabParamList
  ? CompositeScreenProps<
      BottomTabScreenProps<TabParamList, Name>,
      StackScreenProps<RootStackParamList>
    >
  : StackScreenProps<RootStackParamList, Name & keyof RootStackParamList>;

export interface ScreenAccess {
  /** Without it, every member may open the screen. */
  isPermitted?: (member: Member) => boolean;
  /** The screen also works in a business that has no branch yet. */
  isBranchOptional?: boolean;
}

export type ScreenRegistry = {
  [Name in RouteName]?: ScreenAccess & {
    component: ComponentType<ScreenProps<Name>>;
    /** The URL and deep link, such as "sales/:saleId". Other params go in the query string. */
    path: string;
  };
};

/** Permits a member who has any of permissions. */
export function requirePermission(...permissions: Permission[]) {
  return (member: Member) => hasAnyPermission(member, permissions);
}

export function isOwner(member: Member): boolean {
  return member.role === 'owner';
}

/** A context, because a screen that imported the registry would import itself. */
export const ScreenRegistryContext = createContext<ScreenRegistry>({});

/** Returns a test of whether the member may open a route, for hiding the controls that lead to it. */
export function useCanOpen(): (routeName: RouteName) => boolean {
  const registry = use(ScreenRegistryContext);
  const member = useMember();
  return routeName => {
    const definition = registry[routeName];
    return definition !== undefined && (definition.isPermitted?.(member) ?? true);
  };
}
