import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useLocale } from '../hooks';
import { OnTopContext } from '../providers/contexts';
import { ContextScreen } from '../screens/setup/ContextScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { SignInScreen } from '../screens/setup/SignInScreen';
import { colors } from '../styles/theme';
import { routesFor } from './routes';
import { useStage } from './useStage';

const Stack = createStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const SETUP = { name: 'Setup', component: SetupScreen };
const SIGN_IN = { name: 'SignIn', component: SignInScreen, options: { gestureEnabled: false } };
const CONTEXT = { name: 'Context', component: ContextScreen };
const GATE = [SIGN_IN, SETUP];

function routesAt(stage, { user, expired }) {
  if (stage === 'Setup') return [SETUP];
  if (stage === 'SignIn') return GATE;
  const work = stage === 'Home' ? routesFor(user) : [];
  return [...work, CONTEXT, ...(expired ? GATE : [])];
}

function OnTop({ children }) {
  return <OnTopContext value={useIsFocused()}>{children}</OnTopContext>;
}

const screenLayout = ({ children }) => <OnTop>{children}</OnTop>;

export function AppNavigator() {
  const { t, direction } = useLocale();
  const navigation = useNavigationContainerRef();
  const session = useSelector((state) => state.session);
  const stage = useStage();

  // Sign-in covers the screens of an expired session, so nothing typed in them is lost.
  function coverIfExpired() {
    if (!session.expired || !navigation.isReady()) return;
    const { name } = navigation.getCurrentRoute();
    if (!GATE.some((route) => route.name === name)) navigation.navigate('SignIn');
  }
  useEffect(coverIfExpired);

  return (
    <NavigationContainer
      key={`${stage} ${session.user?.id}`}
      ref={navigation}
      onReady={coverIfExpired}
      onStateChange={coverIfExpired}
      theme={THEME}
      direction={direction}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={screenLayout}>
        {routesAt(stage, session).map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
