import type {
  DeskTicket,
  Person,
  PlayableQuiz,
  Poll,
  Quiz,
  Session,
  SessionFields,
  Sponsor,
  User,
} from '@foyer/contract';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {EditorToolName} from '../screens/Editor/tools';
import type {PeopleSegment} from '../screens/People/PeopleScreen';

export type TabRoutes = {
  Home: undefined;
  Agenda: undefined;
  People: {segment: PeopleSegment} | undefined;
  Messages: undefined;
  Meetings: undefined;
};

export type RootRoutes = {
  SignIn: undefined;
  Code: {email: string};
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Ticket: undefined;
  Session: {sessionId: string};
  Poll: {pollId: string};
  Profile: {userId: string; summary?: Person};
  ScanTicket: undefined;
  Thread: {userId: string; name: string};
  Meeting: {meetingId: string};
  Sponsors: undefined;
  Sponsor: {sponsorId: string};
  ScanStand: undefined;
  Quiz: {quiz: PlayableQuiz};
  Leaderboard: undefined;
  Settings: undefined;
  EditProfile: {user: User};
  ContactDetails: {user: User};
  Disclosures: undefined;
  Blocked: undefined;
  Outbox: undefined;
  EditorConsole: undefined;
  EditorTool: {tool: EditorToolName};
  EditPoll: {poll?: Poll};
  EditSession: {session: SessionFields & Partial<Session>};
  EditTicket: {ticket?: DeskTicket};
  Door: undefined;
  SponsorConsole: undefined;
  EditSponsor: {sponsor: Sponsor};
  Slots: undefined;
  Bookings: undefined;
  StandQuiz: undefined;
  EditQuiz: {quiz: Quiz | null};
  ScanVisitor: undefined;
  Leads: undefined;
};

// Types `useNavigation()` in screens, which must not import this layer.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
