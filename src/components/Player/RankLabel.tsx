import type { Tone } from '../../theme/tones';
import AppText from '../Text/AppText';

interface RankLabelProps {
  rank: number | null;
  tone?: Tone;
}

/** The number at the left of a ranked row. It keeps its width when empty. */
export default function RankLabel({
  rank,
  tone = 'secondary',
}: RankLabelProps) {
  return (
    <AppText variant="numberSmall" tone={tone} className="-mr-1 min-w-5">
      {rank}
    </AppText>
  );
}
