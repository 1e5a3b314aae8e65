import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useSelector} from 'react-redux';
import {DoubleTapGuard} from './components/common/DoubleTapGuard';
import {TabBar} from './components/TabBar';
import {useHomeOnNotification} from './hooks/useHomeOnNotification';
import {useWriteFailureToast} from './hooks/useWriteFailureToast';
import {CalendarScreen} from './screens/CalendarScreen';
import {CatFormScreen} from './screens/CatFormScreen';
import {CatsScreen} from './screens/CatsScreen';
import {DayDetailScreen} from './screens/DayDetailScreen';
import {ExportPdfScreen} from './screens/ExportPdfScreen';
import {FamilyScreen} from './screens/FamilyScreen';
import {HistoryScreen} from './screens/HistoryScreen';
import {HomeScreen} from './screens/HomeScreen';
import {OnboardingScreen} from './screens/OnboardingScreen';
import {PhotoScreen} from './screens/PhotoScreen';
import {RestoreScreen} from './screens/RestoreScreen';
import {SettingsScreen} from './screens/SettingsScreen';
import {AddEntrySheet} from './screens/sheets/AddEntrySheet';
import {CatPickerSheet} from './screens/sheets/CatPickerSheet';
import {VisitSheet} from './screens/sheets/VisitSheet';
import {WeightSheet} from './screens/sheets/WeightSheet';
import {WritableCatSheet} from './screens/sheets/WritableCatSheet';
import {SignInScreen} from './screens/SignInScreen';
import {UnassignedScreen} from './screens/UnassignedScreen';
import {UpgradeScreen} from './screens/UpgradeScreen';
import {selectNeedsOnboarding} from './store/cats/catsSlice';
import {theme} from './styles/theme';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

const navigationTheme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: theme.colors.page},
};
const stackOptions = {headerShown: false, cardStyle: {flex: 1}};
const sheetOptions = {presentation: 'transparentModal'};

const renderScreenLayout = ({children}) => (
  <DoubleTapGuard>{children}</DoubleTapGuard>
);
const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => {
  useHomeOnNotification();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Cats" component={CatsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
};

// One route for both, so that screens opened from Onboarding go back to Home.
const MainRoute = () =>
  useSelector(selectNeedsOnboarding) ? <OnboardingScreen /> : <TabNavigator />;

export const RootNavigator = () => {
  useWriteFailureToast();
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={stackOptions}
        screenLayout={renderScreenLayout}>
        <Stack.Screen name="Main" component={MainRoute} />
        <Stack.Screen name="CatForm" component={CatFormScreen} />
        <Stack.Screen name="DayDetail" component={DayDetailScreen} />
        <Stack.Screen name="ExportPdf" component={ExportPdfScreen} />
        <Stack.Screen name="Family" component={FamilyScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Unassigned" component={UnassignedScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Group screenOptions={sheetOptions}>
          <Stack.Screen name="AddEntrySheet" component={AddEntrySheet} />
          <Stack.Screen name="CatPickerSheet" component={CatPickerSheet} />
          <Stack.Screen name="VisitSheet" component={VisitSheet} />
          <Stack.Screen name="WeightSheet" component={WeightSheet} />
          <Stack.Screen name="WritableCatSheet" component={WritableCatSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
