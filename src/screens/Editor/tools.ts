import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import FlagIcon from 'lucide-react-native/icons/flag';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import PresentationIcon from 'lucide-react-native/icons/presentation';
import TicketIcon from 'lucide-react-native/icons/ticket';
import {AnnouncementsPanel} from './AnnouncementsPanel';
import {DeskPanel} from './DeskPanel';
import {PollsPanel} from './PollsPanel';
import {ProgrammePanel} from './ProgrammePanel';
import {QuestionsPanel} from './QuestionsPanel';
import {ReportsPanel} from './ReportsPanel';
import {StagePanel} from './StagePanel';

export const editorTools = {
  questions: {
    label: 'Question queue',
    icon: MessagesSquareIcon,
    Panel: QuestionsPanel,
  },
  polls: {label: 'Polls', icon: ChartColumnIcon, Panel: PollsPanel},
  stage: {label: 'Stage controls', icon: PresentationIcon, Panel: StagePanel},
  programme: {
    label: 'Programme',
    icon: CalendarDaysIcon,
    Panel: ProgrammePanel,
  },
  announcements: {
    label: 'Announcements',
    icon: MegaphoneIcon,
    Panel: AnnouncementsPanel,
  },
  desk: {label: 'Ticket desk', icon: TicketIcon, Panel: DeskPanel},
  reports: {label: 'Reports', icon: FlagIcon, Panel: ReportsPanel},
};

export type EditorToolName = keyof typeof editorTools;
