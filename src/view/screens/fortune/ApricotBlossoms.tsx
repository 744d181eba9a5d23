import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { fortuneColors } from '../../../design-system';

const PETAL_ANGLES = [0, 72, 144, 216, 288];

/** A five-petal hoa mai, with a radius of 20 at scale 1. */
function Blossom({ x, y, scale }: { x: number; y: number; scale: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale}) rotate(${x})`}>
      {PETAL_ANGLES.map(angle => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Circle cy={-11.5} r={8.5} fill={fortuneColors.gold} stroke={fortuneColors.goldDark} strokeWidth={0.8} />
          <Circle cy={-8} r={1.1} fill={fortuneColors.stamen} />
        </G>
      ))}
      <Circle r={4.5} fill={fortuneColors.stamen} />
    </G>
  );
}

export function SingleBlossom(): ReactElement {
  return (
    <Svg width={20} height={20} viewBox="0 0 42 42">
      <Blossom x={21} y={21} scale={1} />
    </Svg>
  );
}

/** Enters from the right edge. */
export function UpperBranch(): ReactElement {
  return (
    <Svg width={112} height={104} viewBox="0 0 112 104">
      <Path
        d="M114 98Q86 84 68 58T16 18M76 68Q80 44 94 30"
        fill="none"
        stroke={fortuneColors.branch}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Blossom x={16} y={14} scale={0.58} />
      <Blossom x={50} y={40} scale={1} />
      <Blossom x={94} y={30} scale={0.7} />
      <Blossom x={86} y={84} scale={0.8} />
      <Circle cx={75} cy={52} r={4} fill={fortuneColors.gold} />
    </Svg>
  );
}

/** Enters from the left edge. */
export function LowerBranch(): ReactElement {
  return (
    <Svg width={100} height={80} viewBox="0 0 100 80">
      <Path
        d="M-2 8Q22 18 38 44T82 66"
        fill="none"
        stroke={fortuneColors.branch}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Blossom x={17} y={17} scale={0.7} />
      <Blossom x={45} y={51} scale={0.9} />
      <Blossom x={82} y={66} scale={0.52} />
    </Svg>
  );
}
