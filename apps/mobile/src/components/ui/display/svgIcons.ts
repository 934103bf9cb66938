// One path per icon: the package root would add 2.5 MB to the bundle.
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Frame from 'lucide-react-native/icons/frame';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Hand from 'lucide-react-native/icons/hand';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mail from 'lucide-react-native/icons/mail';
import Minus from 'lucide-react-native/icons/minus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Stamp from 'lucide-react-native/icons/stamp';
import Sticker from 'lucide-react-native/icons/sticker';
import Tag from 'lucide-react-native/icons/tag';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';

export const SVG_ICONS = {
  add: Plus,
  subtract: Minus,
  check: Check,
  close: X,
  back: ChevronLeft,
  forward: ChevronRight,
  expand: ChevronDown,
  moveUp: ArrowUp,
  moveDown: ArrowDown,
  reorder: ArrowUpDown,
  edit: Pencil,
  more: Ellipsis,
  settings: Settings,
  search: Search,
  filter: SlidersHorizontal,
  delete: Trash,
  duplicate: Copy,
  undo: Undo2,
  reprint: Repeat,
  restore: ArchiveRestore,
  press: Hand,
  drying: Wind,
  clock: Clock,
  warning: TriangleAlert,
  inProgress: PaintRoller,
  info: Info,
  alerts: Bell,
  alertsOff: BellOff,
  export: Upload,
  import: Download,
  history: RotateCcw,
  tags: Tags,
  sheetPlan: Scissors,
  idea: Lightbulb,
  collection: Bookmark,
  privacy: ShieldCheck,
  moveDate: CalendarClock,

  // Tabs
  lab: FlaskConical,
  projects: Layers,
  calendar: Calendar,
  recipes: Palette,
  insights: ChartColumn,

  // Keyed by Status
  planned: CircleDashed,
  active: Play,
  complete: Check,
  archived: Archive,

  // Keyed by PullKind
  good: CircleCheck,
  misprint: CircleX,
  proof: Eye,
  registrationTest: Crosshair,

  // Keyed by Format
  poster: Image,
  card: Mail,
  sticker: Sticker,
  artPrint: Frame,
  zine: BookOpen,
  flyer: FileText,
  booklet: NotebookText,
  label: Tag,

  // Keyed by Method
  screen: Grid3x3,
  riso: Printer,
  stencil: SprayCan,
  lino: Stamp,
  letterpress: Type,
};

export type IconName = keyof typeof SVG_ICONS;
