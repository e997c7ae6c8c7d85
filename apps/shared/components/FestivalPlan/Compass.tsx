import type { ReactElement } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { MAP_STRINGS } from '../../constants';
import { useAppTheme } from '../../hooks/useAppTheme';
import { PLAN_FONT } from './planFont';

interface CompassProps {
  /** Clockwise from the top. */
  northDegrees: number;
}

export function Compass({ northDegrees }: CompassProps): ReactElement {
  const theme = useAppTheme();
  return (
    <Svg aria-hidden width={44} height={44} viewBox="-22 -22 44 44">
      <Circle r={21} fill={theme.glassOpaque} stroke={theme.glassBorder} />
      <Path
        d="M0 -19 5 -10H-5Z"
        fill={theme.tints.red.icon}
        transform={`rotate(${northDegrees})`}
      />
      <Path
        d="M0 13v4M13 0h4M-13 0h-4"
        stroke={theme.textSecondary}
        strokeWidth={1.5}
        transform={`rotate(${northDegrees})`}
      />
      <Text
        y={4.7}
        fontSize={13}
        {...PLAN_FONT}
        textAnchor="middle"
        fill={theme.text}
      >
        {MAP_STRINGS.northLetter}
      </Text>
    </Svg>
  );
}
