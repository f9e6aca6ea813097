import Printer from "@lucide/icons/icons/printer";
import UserCheck from "@lucide/icons/icons/user-check";
import type { Member } from "@shiftpoints/contract";

import { leadsToThisDevice } from "../../../data/http/serverAddress";
import { awaitsSignIn } from "../../../data/writes/newMembers";
import { checkTeam } from "../../../data/writes/team";
import { useWorkspace } from "../../../hooks/SessionContext";
import { useServerLink } from "../../../hooks/useConnection";
import { useTeam } from "../../../hooks/useTeam";
import { personName } from "../../../strings/personName";
import { useT } from "../../../strings/useT";
import { View } from "../../common/base/View";
import { Banner } from "../../common/control/Banner";
import { Button } from "../../common/control/Button";
import { EmptyState } from "../../common/control/EmptyState";
import { CheckRow } from "../../common/form/CheckRow";
import { Screen } from "../../common/layout/Screen";
import { NotLoaded } from "../../common/refresh/NotLoaded";
import { Text } from "../../common/text/Text";
import { SlipSheet } from "./SlipSheet";
import { useLastCode } from "./useLastCode";
import { useSlipList } from "./useSlipList";

function SlipList({ people }: { people: Member[] }) {
  const t = useT();
  const list = useSlipList(people);
  const lastCodeOf = useLastCode();
  const isOnlyHere = leadsToThisDevice(useServerLink("/"));
  const footer = (
    <>
      <Banner message={list.error} />
      <Button
        glyph={Printer}
        label={
          list.count > 0 ? t("slips.list.print", { count: list.count }) : t("slips.list.printNone")
        }
        isBusy={list.isBusy}
        isDisabled={list.count === 0}
        onPress={list.printChosen}
      />
    </>
  );
  return (
    <Screen title={t("slips.list.title")} footer={footer}>
      <Text tone="muted">{t("slips.list.hint")}</Text>
      {isOnlyHere && <Banner tone="accent" message={t("people.link.onlyHere")} />}
      <View>
        {people.map((member) => (
          <View key={member.userId} className="flex-row">
            <View className="min-w-0 flex-1">
              <CheckRow
                label={personName(member)}
                detail={lastCodeOf(member)}
                isChecked={list.isChosen(member)}
                onToggle={() => list.toggle(member)}
              />
            </View>
            <View className="justify-center border-b border-line">
              <Button
                kind="quiet"
                label={t("slips.list.show")}
                name={t("slips.list.showFor", { name: personName(member) })}
                onPress={() => list.show(member)}
              />
            </View>
          </View>
        ))}
      </View>
      {list.sheet && <SlipSheet {...list.sheet} />}
    </Screen>
  );
}

/** Those who have not signed in yet, each with a code to show or print. */
export function SlipsScreen() {
  const t = useT();
  const workspace = useWorkspace();
  const { live, members } = useTeam();
  const people = members.filter(awaitsSignIn);
  if (people.length > 0) return <SlipList people={people} />;
  return (
    <Screen title={t("slips.list.title")}>
      {live.data ? (
        <EmptyState
          glyph={UserCheck}
          title={t("slips.list.none")}
          hint={t("slips.list.noneHint")}
        />
      ) : (
        <NotLoaded
          error={live.error}
          notDownloaded={t("team.notDownloaded")}
          onRetry={() => checkTeam(workspace)}
        />
      )}
    </Screen>
  );
}
