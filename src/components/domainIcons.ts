import type { LucideIcon } from 'lucide-react-native';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PenLine from 'lucide-react-native/icons/pen-line';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Variable from 'lucide-react-native/icons/variable';
import type { Domain } from '../domain/bank/taxonomy';

export const DOMAIN_ICONS: Record<Domain, LucideIcon> = {
  'Craft and Structure': BookOpenText,
  'Information and Ideas': Lightbulb,
  'Standard English Conventions': SpellCheck,
  'Expression of Ideas': PenLine,
  Algebra: Variable,
  'Advanced Math': ChartSpline,
  'Problem-Solving and Data Analysis': ChartColumn,
  'Geometry and Trigonometry': TriangleRight,
};
