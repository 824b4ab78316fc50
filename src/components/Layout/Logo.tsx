import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme/tokens';

interface LogoProps {
  size: number;
}

export default function Logo({ size }: LogoProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d="M12 1.5l9 3.2v7c0 5.2-3.7 9-9 10.8-5.3-1.8-9-5.6-9-10.8v-7z"
        fill={colors.action}
      />
      <Path
        d="M7.5 9.5h9M14 7l2.5 2.5M16.5 13.5h-9M10 16l-2.5-2.5"
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
