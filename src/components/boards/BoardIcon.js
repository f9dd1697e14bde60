import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { ICON_VIEW_BOX, getIcon } from "@/theme/icons";

/** A decorative icon of the built-in set, sized by `style`. `color` replaces its own. */
export function BoardIcon({ iconKey, color, style }) {
  const icon = getIcon(iconKey);
  if (!icon) return null;
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox={ICON_VIEW_BOX}>
        <Path d={icon.path} fill={color ?? icon.color} />
      </Svg>
    </View>
  );
}
