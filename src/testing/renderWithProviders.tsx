import { jest } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { isValidElement } from 'react';
import { Text } from 'react-native';
import { AppProviders } from '@app/AppProviders';
import { navigationRef } from '@app/navigation/navigationRef';
import { SignedInProvider } from '@app/SignedInProvider';
import type { FakeServices } from './fakeServices';
import { startTestApi } from './testApi';
import type { TestApiOptions } from './testApi';

interface RenderOptions extends TestApiOptions {
  params?: object;
}

interface RenderResult {
  services: FakeServices;
  /** A mock that receives `(routeName, params)` on navigation to another route. */
  onNavigate: (routeName?: string, params?: object) => void;
}

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/**
 * Renders a screen component, or any element, on top of a stack. Going back
 * shows the text "Previous screen".
 */
export async function renderWithProviders(
  subject: ComponentType | ReactElement,
  { params, ...apiOptions }: RenderOptions = {},
): Promise<RenderResult> {
  const services = await startTestApi(apiOptions);
  const onNavigate = jest.fn<RenderResult['onNavigate']>();
  const Subject = isValidElement(subject) ? () => subject : subject;

  function recordNavigation({ payload }: NavigationAction): void {
    const route = payload as { name?: string; params?: object } | undefined;
    onNavigate(route?.name, route?.params);
  }

  const navigator = (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Previous" component={PreviousScreen} />
      <Stack.Screen name="Subject" component={Subject} />
    </Stack.Navigator>
  );
  await renderAsync(
    <AppProviders services={services}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{
          routes: [{ name: 'Previous' }, { name: 'Subject', params }],
        }}
        onUnhandledAction={recordNavigation}
      >
        {apiOptions.vendor === null ? (
          navigator
        ) : (
          <SignedInProvider>{navigator}</SignedInProvider>
        )}
      </NavigationContainer>
    </AppProviders>,
  );
  return { services, onNavigate };
}
