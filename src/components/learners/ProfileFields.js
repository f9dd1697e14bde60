import { StyleSheet } from "react-native";

import { PhotoSourceButtons } from "@/components/photos/PhotoSourceButtons";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SettingRow } from "@/components/ui/SettingRow";
import { TextField } from "@/components/ui/TextField";
import { Touchable } from "@/components/ui/Touchable";
import { AVATAR_COLORS, TIERS } from "@/domain/learner";
import { useColors, useStyles } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { AVATAR_ACCENTS } from "@/theme/colors";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/tokens";

import { Avatar } from "./Avatar";

function listTierOptions() {
  return TIERS.map((tier) => ({ value: tier, label: t("common.tier", { tier }) }));
}

function ColorPicker({ value, onChange }) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  return (
    <Row wraps gap="xs" role="radiogroup" aria-label={t("learners.form.color")}>
      {AVATAR_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          label={t(`learners.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.swatch, { backgroundColor: colors.accents[AVATAR_ACCENTS[color]].solid }]}
        >
          {color === value && <Icon name="checkmark" size={26} color={colors.onSolid} />}
        </Touchable>
      ))}
    </Row>
  );
}

/**
 * The fields of a learner's `profile`. `onChange` receives only the fields that changed.
 * @param {{ onAddPhoto: (source: string) => Promise<?string> }} props It returns the photo's path.
 */
export function ProfileFields({ profile, nameError, onChange, onAddPhoto, nameFieldProps }) {
  const styles = useStyles(createStyles);

  async function addPhoto(source) {
    const avatarUri = await onAddPhoto(source);
    if (avatarUri) await onChange({ avatarUri });
  }

  return (
    <>
      <Row gap="lg">
        <Avatar learner={profile} size={76} />
        <TextField
          label={t("learners.form.name")}
          value={profile.name}
          error={nameError}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          onChangeText={(name) => onChange({ name })}
          style={styles.nameField}
          {...nameFieldProps}
        />
      </Row>
      <SettingRow title={t("learners.form.tier")} description={t(`learners.tiers.${profile.tier}`)}>
        <SegmentedControl
          label={t("learners.form.tier")}
          options={listTierOptions()}
          value={profile.tier}
          onChange={(tier) => onChange({ tier })}
        />
      </SettingRow>
      <SettingRow title={t("learners.form.color")}>
        <ColorPicker
          value={profile.avatarColor}
          onChange={(avatarColor) => onChange({ avatarColor })}
        />
      </SettingRow>
      <Column style={styles.photoSection}>
        <Column gap={null}>
          <AppText variant="strong">{t("learners.form.photo")}</AppText>
          <AppText variant="secondary">{t("learners.form.photoHint")}</AppText>
        </Column>
        <PhotoSourceButtons onSelectSource={addPhoto}>
          {profile.avatarUri && (
            <Button
              accent="danger"
              label={t("learners.form.removePhoto")}
              onPress={() => onChange({ avatarUri: null })}
            />
          )}
        </PhotoSourceButtons>
      </Column>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    nameField: { flex: 1 },
    swatch: {
      alignItems: "center",
      justifyContent: "center",
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      borderRadius: MIN_TARGET_SIZE / 2,
    },
    photoSection: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  });
