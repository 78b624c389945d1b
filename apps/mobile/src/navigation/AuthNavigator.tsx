import { ResetRequestScreen } from '@/screens/auth/ResetRequestScreen';
import { PendingScreen } from '@/screens/auth/PendingScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { Stack, stackOptions } from './navigators';

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ResetRequestScreen} />
    </Stack.Navigator>
  );
}

export function PendingNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Pending" component={PendingScreen} />
    </Stack.Navigator>
  );
}
