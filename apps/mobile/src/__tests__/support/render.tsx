import { Picker } from '@react-native-picker/picker';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ToastHost } from '@/components/ui';
import { Stack, stackOptions } from '@/navigation/navigators';
import { queryClient } from '@/services/queryClient';
import { useSessionStore } from '@/stores/session';
import { sampleUser } from './samples';

export function Providers({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      {children}
      <ToastHost />
    </QueryClientProvider>
  );
}

export const signInAs = (user) => useSessionStore.setState({ token: user && 'token-1', user });

const Blank = () => null;

/**
 * Renders a screen above a blank `Tabs` route, signed in as `user` (null for nobody). `routes`
 * names the others that it may open; `currentRoute()` tells where the user is.
 */
export function renderScreen(Component, { params, user = sampleUser(), routes = [] } = {}) {
  signInAs(user);
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'Tabs' }, { name: 'Tested', params }] }}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tested" component={Component} />
        {['Tabs', ...routes].map((name) => (
          <Stack.Screen key={name} name={name} component={Blank} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: Providers },
  );
  return { navigation, currentRoute: () => navigation.getCurrentRoute() };
}

export async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** A press with a place and a time, as a finger makes it. `press` has neither, and always acts. */
export async function tap(name, { at = 0, x = 200, y = 700 } = {}) {
  const [button] = await screen.findAllByRole('button', { name });
  const nativeEvent = { pageX: x, pageY: y, timestamp: at };
  await act(async () => fireEvent.press(button, { nativeEvent }));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Unfolds a picker, turns its wheel to `value` and folds it again. */
export async function choose(label, value) {
  await press(label);
  await act(async () => screen.UNSAFE_getByType(Picker).props.onValueChange(value));
  await press(label);
}

export const setOnline = (online) => act(async () => onlineManager.setOnline(online));
