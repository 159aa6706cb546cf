import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {ScreenGuard} from './ScreenGuard';
import {TAB_SCREENS} from './screenLists';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      tabBar={props => <TabBar {...props} />}
      screenOptions={{headerShown: false}}>
      {TAB_SCREENS.map(({name, component, access}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          layout={({children}) => <ScreenGuard {...access}>{children}</ScreenGuard>}
        />
      ))}
    </Tab.Navigator>
  );
}
