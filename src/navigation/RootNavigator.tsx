import type {User} from '@foyer/contract';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {palette} from '../constants/theme';
import {SessionScreen} from '../screens/Agenda/SessionScreen';
import {DoorScreen} from '../screens/Door/DoorScreen';
import {
  EditorConsoleScreen,
  EditorToolScreen,
} from '../screens/Editor/EditorConsoleScreen';
import {EditPollScreen} from '../screens/Editor/EditPollScreen';
import {EditSessionScreen} from '../screens/Editor/EditSessionScreen';
import {EditTicketScreen} from '../screens/Editor/EditTicketScreen';
import {PollScreen} from '../screens/Home/PollScreen';
import {MeetingScreen} from '../screens/Meetings/MeetingScreen';
import {ThreadScreen} from '../screens/Messages/ThreadScreen';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen';
import {ProfileScreen} from '../screens/People/ProfileScreen';
import {ScanTicketScreen} from '../screens/People/ScanTicketScreen';
import {BlockedScreen} from '../screens/Settings/BlockedScreen';
import {ContactDetailsScreen} from '../screens/Settings/ContactDetailsScreen';
import {DisclosuresScreen} from '../screens/Settings/DisclosuresScreen';
import {EditProfileScreen} from '../screens/Settings/EditProfileScreen';
import {OutboxScreen} from '../screens/Settings/OutboxScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {CodeScreen} from '../screens/SignIn/CodeScreen';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {BookingsScreen} from '../screens/SponsorConsole/BookingsScreen';
import {EditQuizScreen} from '../screens/SponsorConsole/EditQuizScreen';
import {EditSponsorScreen} from '../screens/SponsorConsole/EditSponsorScreen';
import {LeadsScreen} from '../screens/SponsorConsole/LeadsScreen';
import {ScanVisitorScreen} from '../screens/SponsorConsole/ScanVisitorScreen';
import {SlotsScreen} from '../screens/SponsorConsole/SlotsScreen';
import {SponsorConsoleScreen} from '../screens/SponsorConsole/SponsorConsoleScreen';
import {StandQuizScreen} from '../screens/SponsorConsole/StandQuizScreen';
import {LeaderboardScreen} from '../screens/Sponsors/LeaderboardScreen';
import {QuizScreen} from '../screens/Sponsors/QuizScreen';
import {ScanStandScreen} from '../screens/Sponsors/ScanStandScreen';
import {SponsorScreen} from '../screens/Sponsors/SponsorScreen';
import {SponsorsScreen} from '../screens/Sponsors/SponsorsScreen';
import {TicketScreen} from '../screens/Ticket/TicketScreen';
import {useIsMotionReduced} from '../utils/accessibility';
import type {RootRoutes} from './routes';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

const theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: palette.background},
};

const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </>
);

const attendeeScreens = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="Poll" component={PollScreen} />
    <Stack.Screen name="Session" component={SessionScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ScanTicket" component={ScanTicketScreen} />
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="Meeting" component={MeetingScreen} />
    <Stack.Screen name="Sponsors" component={SponsorsScreen} />
    <Stack.Screen name="Sponsor" component={SponsorScreen} />
    <Stack.Screen name="ScanStand" component={ScanStandScreen} />
    <Stack.Screen name="Quiz" component={QuizScreen} />
    <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="ContactDetails" component={ContactDetailsScreen} />
    <Stack.Screen name="Disclosures" component={DisclosuresScreen} />
    <Stack.Screen name="Blocked" component={BlockedScreen} />
    <Stack.Screen name="Outbox" component={OutboxScreen} />
  </>
);

const editorScreens = (
  <>
    <Stack.Screen name="EditorConsole" component={EditorConsoleScreen} />
    <Stack.Screen name="EditorTool" component={EditorToolScreen} />
    <Stack.Screen name="EditPoll" component={EditPollScreen} />
    <Stack.Screen name="EditSession" component={EditSessionScreen} />
    <Stack.Screen name="EditTicket" component={EditTicketScreen} />
    <Stack.Screen name="Door" component={DoorScreen} />
  </>
);

const sponsorScreens = (
  <>
    <Stack.Screen name="SponsorConsole" component={SponsorConsoleScreen} />
    <Stack.Screen name="EditSponsor" component={EditSponsorScreen} />
    <Stack.Screen name="Slots" component={SlotsScreen} />
    <Stack.Screen name="Bookings" component={BookingsScreen} />
    <Stack.Screen name="StandQuiz" component={StandQuizScreen} />
    <Stack.Screen name="EditQuiz" component={EditQuizScreen} />
    <Stack.Screen name="ScanVisitor" component={ScanVisitorScreen} />
    <Stack.Screen name="Leads" component={LeadsScreen} />
  </>
);

/** Registers only the screens that the user may open, so losing a role or the session closes the others. */
export function RootNavigator({user}: {user?: User}): ReactElement {
  const animation = useIsMotionReduced() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false, animation}}>
        {!user && signedOutScreens}
        {user && !user.isOnboarded && (
          <Stack.Screen name="Onboarding">
            {() => <OnboardingScreen user={user} />}
          </Stack.Screen>
        )}
        {user?.isOnboarded && attendeeScreens}
        {user && <Stack.Screen name="Ticket" component={TicketScreen} />}
        {user?.role === 'editor' && editorScreens}
        {user?.role === 'sponsor' && sponsorScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
