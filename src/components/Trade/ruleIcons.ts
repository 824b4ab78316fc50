import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Scale from 'lucide-react-native/icons/scale';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';

import type { Rule } from '../../valuation/types';

export const RULE_ICONS: Record<Rule, LucideIcon> = {
  value_totals: Scale,
  consolidation: Layers,
  superflex: Zap,
  te_premium: Target,
  ppr: Hand,
  age: Hourglass,
  rest_of_season: CalendarClock,
  best_asset: Star,
  no_value: CircleQuestionMark,
};
