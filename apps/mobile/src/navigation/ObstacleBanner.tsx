import { useNavigation, useRoute } from "@react-navigation/native";
import { useContext } from "react";

import { View } from "../components/common/base/View";
import { Banner } from "../components/common/control/Banner";
import { Button } from "../components/common/control/Button";
import { ScreenWidth } from "../components/common/layout/width";
import { useLargeText } from "../components/common/text/useLargeText";
import { openLoginPage } from "../device/loginPage";
import { useObstacle, useServerAddress } from "../hooks/useConnection";
import { useT } from "../strings/useT";

/** Names on every screen what stands between the app and its server, and offers the way past. */
export function ObstacleBanner() {
  const t = useT();
  const width = useContext(ScreenWidth);
  const navigation = useNavigation();
  const { name } = useRoute();
  const obstacle = useObstacle();
  const address = useServerAddress();
  const isCramped = useLargeText();
  const asksForServer = name === "Server" || (name === "SignIn" && address === null);
  if (!obstacle || asksForServer) return null;

  const action =
    address === null
      ? { label: t("server.enterAddress"), onPress: () => navigation.navigate("Server") }
      : { label: t("server.openLogin"), onPress: () => openLoginPage(address) };
  const button = obstacle !== "tokenDropped" && <Button kind="secondary" {...action} />;

  return (
    <View className={`${width} px-4 pb-2`}>
      {/* This does not scroll away, so with large text the sentence would fill the screen. */}
      {isCramped && button ? (
        button
      ) : (
        <Banner tone="accent" message={t(`server.obstacles.${obstacle}`)}>
          {button}
        </Banner>
      )}
    </View>
  );
}
