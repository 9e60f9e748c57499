import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useFormatters } from "@/hooks/useFormatters";
import type { Shift } from "@/lib/station/schedule";

const ROLE_ICONS = {
  morning: "sunny-outline",
  evening: "moon-outline",
  full: "time-outline",
  count: "calculator-outline",
} as const;

export function ShiftList({ shifts }: { shifts: Shift[] }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  return (
    <ListGroup>
      {shifts.map(({ id, role, startsAt, endsAt }) => (
        <ListRow
          key={id}
          title={t(`common.shifts.${role}`)}
          subtitle={formatTimeRange(Date.parse(startsAt), Date.parse(endsAt))}
          leading={<IconTile icon={ROLE_ICONS[role]} />}
        />
      ))}
    </ListGroup>
  );
}
