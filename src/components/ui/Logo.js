import Svg, { Circle, Path } from "react-native-svg";

import { LIGHT_COLORS } from "@/theme/colors";

export function Logo({ size = 48 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M12 2h24a11 11 0 0 1 11 11v16a11 11 0 0 1-11 11H20.5L9.5 47v-7.3A11 11 0 0 1 1 29V13A11 11 0 0 1 12 2Z"
        fill={LIGHT_COLORS.accents.board.solid}
      />
      <Path
        d="M17 11v19h13"
        fill="none"
        stroke={LIGHT_COLORS.onSolid}
        strokeWidth={5.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={32.3} cy={14.7} r={4.6} fill={LIGHT_COLORS.acceptedKey} />
    </Svg>
  );
}
