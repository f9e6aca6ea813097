import Building2 from "@lucide/icons/icons/building-complex";
import CalendarRange from "@lucide/icons/icons/calendar-range";
import ChartColumn from "@lucide/icons/icons/chart-column";
import FileUp from "@lucide/icons/icons/file-up";
import Network from "@lucide/icons/icons/network";
import Repeat from "@lucide/icons/icons/repeat";
import Tags from "@lucide/icons/icons/tags";
import Ticket from "@lucide/icons/icons/ticket";
import UserPlus from "@lucide/icons/icons/user-plus";
import { useNavigation } from "@react-navigation/native";

import { useOversight } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { ToolTile } from "./ToolTile";
import { useNewInvite } from "./useNewInvite";

const FOR_MANAGERS = [
  { screen: "Invites", glyph: Ticket, label: "people.invites.title" },
  { screen: "Groups", glyph: Network, label: "groups.title" },
  { screen: "TaskTypes", glyph: Tags, label: "team.types.title" },
  { screen: "Company", glyph: Building2, label: "people.company.title" },
] as const;

const FOR_LEADS_TOO = [
  { screen: "Rota", glyph: CalendarRange, label: "rota.title" },
  { screen: "Routines", glyph: Repeat, label: "routines.title" },
  { screen: "Import", glyph: FileUp, label: "taskImport.title" },
  { screen: "Reports", glyph: ChartColumn, label: "reports.title" },
] as const;

/** The way from Team to the manager's other screens. */
export function TeamTools() {
  const t = useT();
  const navigation = useNavigation();
  const { isManager } = useOversight();
  const links = isManager ? [...FOR_MANAGERS, ...FOR_LEADS_TOO] : FOR_LEADS_TOO;
  const { isBusy, error, create, sheet } = useNewInvite();

  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        {isManager && (
          <ToolTile
            glyph={UserPlus}
            label={t("team.invite.create")}
            isBusy={isBusy}
            onPress={create}
          />
        )}
        {links.map(({ screen, glyph, label }) => (
          <ToolTile
            key={screen}
            glyph={glyph}
            label={t(label)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </View>
      <Banner message={error} />
      {sheet}
    </>
  );
}
