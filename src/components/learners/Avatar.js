import { StyleSheet, Text, View } from "react-native";

import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { getInitial } from "@/domain/learner";
import { useColors } from "@/hooks/useTheme";
import { AVATAR_ACCENTS } from "@/theme/colors";
import { FONTS } from "@/theme/tokens";

/** The learner's photo, or their initial on their color. */
export function Avatar({ learner, size = 42 }) {
  const { tint, text, line } = useColors().accents[AVATAR_ACCENTS[learner.avatarColor]];
  const shape = { width: size, height: size, borderRadius: size / 2 };
  const initial = (
    <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.44, color: text }]}>
      {getInitial(learner.name)}
    </Text>
  );
  return (
    <View aria-hidden style={[styles.circle, shape, { backgroundColor: tint, borderColor: line }]}>
      {learner.avatarUri ? (
        <StoredPhoto path={learner.avatarUri} fallback={initial} style={shape} />
      ) : (
        initial
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", overflow: "hidden", borderWidth: 2 },
  initial: { fontFamily: FONTS.bold },
});
