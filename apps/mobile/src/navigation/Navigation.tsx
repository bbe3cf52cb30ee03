import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ComponentType } from 'react';
import { useColors, useScheme } from '../ui/theme.ts';

const NativeStack = createNativeStackNavigator();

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
      <NativeStack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]: [string, ComponentType]) => (
          <NativeStack.Screen key={name} name={name} component={component} />
        ))}
      </NativeStack.Navigator>
    </NavigationContainer>
  );
}
