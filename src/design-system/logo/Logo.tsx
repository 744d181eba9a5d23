import { useId, type ReactElement } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** The mark of assets/logo.svg. */
export function Logo({ size }: { size: number }): ReactElement {
  const backgroundId = useId();
  const goldId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Defs>
        <LinearGradient id={backgroundId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#254AB0" />
          <Stop offset="1" stopColor="#172E6E" />
        </LinearGradient>
        <LinearGradient id={goldId} gradientUnits="userSpaceOnUse" x1="36" y1="48" x2="60" y2="84">
          <Stop offset="0" stopColor="#FDE68A" />
          <Stop offset="0.55" stopColor="#F5C451" />
          <Stop offset="1" stopColor="#E9A426" />
        </LinearGradient>
      </Defs>
      <Rect width="96" height="96" rx="26" fill={`url(#${backgroundId})`} />
      <Path
        d="M26 16h44a5 5 0 0 1 4.3 2.5L83 34v1a7 7 0 0 1-14 0 7 7 0 0 1-14 0 7 7 0 0 1-14 0 7 7 0 0 1-14 0 7 7 0 0 1-14 0v-1l8.7-15.5A5 5 0 0 1 26 16Z"
        fill="#FFF"
      />
      <Path d="M33 16h10l-2 18v1a7 7 0 0 1-14 0v-1ZM53 16h10l6 18v1a7 7 0 0 1-14 0v-1Z" fill="#8FB4FF" />
      <G fill={`url(#${goldId})`}>
        <Path d="M48 68c-1.5-12 5.5-19.5 20-19.5C68.5 61 61.5 68.5 48 68Z" />
        <Path d="M48 72c-11.5 1-18.5-5-18.5-16C41.5 55.5 48.5 61.5 48 72Z" />
        <Path d="M45.8 80V65l2.6-1.5 1.8 2V80Z" />
      </G>
      <Rect x="29" y="77.5" width="38" height="5" rx="2.5" fill="#FFF" />
    </Svg>
  );
}
