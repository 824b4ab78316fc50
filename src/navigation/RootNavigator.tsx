import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useRuntime } from '../runtime/RuntimeContext';
import AccountScreen from '../screens/Account/AccountScreen';
import SignInScreen from '../screens/Account/SignInScreen';
import TradeBuilderScreen from '../screens/Builder/TradeBuilderScreen';
import HistoryScreen from '../screens/History/HistoryScreen';
import HomeScreen from '../screens/Home/HomeScreen';
import AssetIdeasScreen from '../screens/Insights/AssetIdeasScreen';
import IdeaAssetPickerScreen from '../screens/Insights/IdeaAssetPickerScreen';
import TeamInsightsScreen from '../screens/Insights/TeamInsightsScreen';
import TeamRosterScreen from '../screens/Insights/TeamRosterScreen';
import LeagueImportScreen from '../screens/Leagues/LeagueImportScreen';
import LeagueSettingsScreen from '../screens/Leagues/LeagueSettingsScreen';
import LeaguesScreen from '../screens/Leagues/LeaguesScreen';
import ManualLeagueScreen from '../screens/Leagues/ManualLeagueScreen';
import MyTeamPickerScreen from '../screens/Leagues/MyTeamPickerScreen';
import RosterEditorScreen from '../screens/Leagues/RosterEditorScreen';
import PlayerCardScreen from '../screens/Players/PlayerCardScreen';
import PlayerSearchScreen from '../screens/Players/PlayerSearchScreen';
import RankingsScreen from '../screens/Players/RankingsScreen';
import PaywallScreen from '../screens/Pro/PaywallScreen';
import ReportScreen from '../screens/Pro/ReportScreen';
import SavedTradeScreen from '../screens/Verdict/SavedTradeScreen';
import VerdictScreen from '../screens/Verdict/VerdictScreen';
import { colors } from '../theme/tokens';
import type { RouteParameters } from './routes';
import { useDeletedLeagues } from './useDeletedLeagues';
import { useYahooLinks } from './useYahooLinks';

const Stack = createNativeStackNavigator<RouteParameters>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page },
};

export default function RootNavigator() {
  const { session } = useRuntime();
  const navigationRef = useNavigationContainerRef<RouteParameters>();
  const animation = useReducedMotion() ? 'fade' : 'default';

  useYahooLinks(navigationRef);
  useDeletedLeagues(navigationRef);
  // The screens in the stack may show the data of the user who signed out.
  useEffect(
    () =>
      session.subscribe(() => {
        if (!session.tokens && navigationRef.isReady()) {
          navigationRef.navigate('Home', undefined, { pop: true });
        }
      }),
    [session, navigationRef],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="TradeBuilder" component={TradeBuilderScreen} />
        <Stack.Screen name="PlayerSearch" component={PlayerSearchScreen} />
        <Stack.Screen name="PlayerCard" component={PlayerCardScreen} />
        <Stack.Screen name="Rankings" component={RankingsScreen} />
        <Stack.Screen name="Verdict" component={VerdictScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="SavedTrade" component={SavedTradeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Leagues" component={LeaguesScreen} />
        <Stack.Screen name="LeagueImport" component={LeagueImportScreen} />
        <Stack.Screen name="ManualLeague" component={ManualLeagueScreen} />
        <Stack.Screen name="MyTeamPicker" component={MyTeamPickerScreen} />
        <Stack.Screen name="LeagueSettings" component={LeagueSettingsScreen} />
        <Stack.Screen name="TeamInsights" component={TeamInsightsScreen} />
        <Stack.Screen name="TeamRoster" component={TeamRosterScreen} />
        <Stack.Screen name="RosterEditor" component={RosterEditorScreen} />
        <Stack.Screen
          name="IdeaAssetPicker"
          component={IdeaAssetPickerScreen}
        />
        <Stack.Screen name="AssetIdeas" component={AssetIdeasScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
