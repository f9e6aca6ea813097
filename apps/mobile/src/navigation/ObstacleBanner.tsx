import { useNavigation, useRoute } from "@react-navigation/native";
import { View } from "react-native";

import { Banner } from "../components/common/Banner";
import { Button } from "../components/common/Button";
import { openLoginPage } from "../device/loginPage";
import { useObstacle, useServerAddress } from "../hooks/useConnection";
import { t } from "../strings/i18n";
import { CONTENT_WIDTH } from "../theme/theme";

/** Names on every screen what stands between the app and its server, and offers the way past. */
export function ObstacleBanner() {
  const navigation = useNavigation();
  const { name } = useRoute();
  const obstacle = useObstacle();
  const address = useServerAddress();
  const asksForServer = name === "Server" || (name === "SignIn" && address === null);
  if (!obstacle || asksForServer) return null;

  return (
    <View className={`${CONTENT_WIDTH} px-4 pb-2`}>
      <Banner tone="accent" message={t(`server.obstacles.${obstacle}`)}>
        {address === null && (
          <Button
            kind="secondary"
            label={t("server.enterAddress")}
            onPress={() => navigation.navigate("Server")}
          />
        )}
        {address !== null && obstacle === "foreignAnswer" && (
          <Button
            kind="secondary"
            label={t("server.openLogin")}
            onPress={() => openLoginPage(address)}
          />
        )}
      </Banner>
    </View>
  );
}
