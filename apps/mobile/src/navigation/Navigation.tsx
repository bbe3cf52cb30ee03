import {
  DefaultTheme,
  type NavigationAction,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ComponentType } from 'react';
import { useColors, useScheme } from '../ui/theme.ts';

const NativeStack = createNativeStackNavigator();

const MOVES = new Set(['NAVIGATE', 'PUSH', 'GO_BACK']);

/**
 * A screen that has been covered or closed can still take the second half of a double tap, and must not move again.
 * The first screen is exempt while it is on top, as its tabs act under keys of their own.
 */
const comesFromBehind = ({ index, routes }: NavigationState, { type, source }: NavigationAction) =>
  MOVES.has(type) && source !== undefined && index > 0 && routes[index]?.key !== source;

interface Props extends Omit<ComponentProps<typeof NavigationContainer<ReactNavigation.RootParamList>>, 'children'> {
  /** By route name. The first one is shown first. */
  screens: object;
}

export function Navigation({ screens, ...container }: Props) {
  const { accent, ground, surface, text, border } = useColors();
  const theme = {
    dark: useScheme() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary: accent, notification: accent, background: ground, card: surface, text, border },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} {...container}>
      <NativeStack.Navigator
        screenOptions={{ headerShown: false }}
        UNSTABLE_router={(stack) => ({
          getStateForAction: (state, action, options) =>
            comesFromBehind(state, action) ? state : stack.getStateForAction(state, action, options),
        })}
      >
        {Object.entries(screens).map(([name, component]: [string, ComponentType]) => (
          <NativeStack.Screen key={name} name={name} component={component} />
        ))}
      </NativeStack.Navigator>
    </NavigationContainer>
  );
}
