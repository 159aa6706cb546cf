import type {ComponentType} from 'react';

import {authScreens} from '../features/auth/registry';
import type {ScreenRegistry} from './screenDefinition';
import {SIGNED_IN_SCREENS} from './signedInScreens';
import {TABS} from './tabs';

function listScreens(registry: ScreenRegistry) {
  return Object.entries(registry).map(([name, {component, path, ...access}]) => ({
    name,
    path,
    access,
    // ScreenRegistry has already checked each component's props against its route.
    component: component as ComponentType,
    isTab: TABS.some(tab => tab.name === name),
  }));
}

export type ScreenEntry = ReturnType<typeof listScreens>[number];

export const AUTH_SCREENS = listScreens(authScreens);
export const TAB_SCREENS = listScreens(SIGNED_IN_SCREENS).filter(screen => screen.isTab);
export const STACK_SCREENS = listScreens(SIGNED_IN_SCREENS).filter(screen => !screen.isTab);
