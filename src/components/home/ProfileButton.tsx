import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/Avatar";
import { Touchable } from "@/components/ui/Touchable";
import { useAssignment } from "@/hooks/useAssignment";
import { sizes } from "@/theme";

export function ProfileButton(): ReactNode {
  const { t } = useTranslation();
  const assignment = useAssignment();
  return (
    <Touchable aria-label={t("profile.title")} onPress={() => router.push("/profile")}>
      <Avatar name={assignment?.observer.fullName} variant="solid" size={sizes.touchTarget} />
    </Touchable>
  );
}
