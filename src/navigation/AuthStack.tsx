import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {useSessionState} from '../context/SessionContext';
import {createQueryClient} from '../context/WorkspaceContext';
import {ChooseMembershipScreen} from '../screens/auth/ChooseMembershipScreen';
import {CreateFacilityScreen} from '../screens/auth/CreateFacilityScreen';
import {NotInvitedScreen} from '../screens/auth/NotInvitedScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {VerifyCodeScreen} from '../screens/auth/VerifyCodeScreen';
import type {AuthStackParamList} from '../types/navigation/auth';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthStack() {
  const {status} = useSessionState();
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <ThemedNavigationContainer>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {status === 'signedOut' && (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
              <Stack.Screen name="NotInvited" component={NotInvitedScreen} />
            </>
          )}
          {status === 'choosingMembership' && (
            <Stack.Screen
              name="ChooseMembership"
              component={ChooseMembershipScreen}
            />
          )}
          {status === 'creatingFacility' && (
            <Stack.Screen
              name="CreateFacility"
              component={CreateFacilityScreen}
            />
          )}
        </Stack.Navigator>
      </ThemedNavigationContainer>
    </QueryClientProvider>
  );
}
