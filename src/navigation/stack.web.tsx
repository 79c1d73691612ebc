import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Layer } from '@/components/layout/Layer';

/** In a browser the native stack throws a covered screen's layout away, and loads headers that the app never shows. */
function StackNavigator(props: { children: ReactNode }): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <Layer key={key} shown={index === state.index}>
          {descriptors[key]?.render()}
        </Layer>
      ))}
    </NavigationContent>
  );
}

export const Stack: ReturnType<typeof createNativeStackNavigator> = createNavigatorFactory(StackNavigator)();
