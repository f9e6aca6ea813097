import { Linking } from "react-native";

/** A network that wants a sign-in shows its page in place of whatever the browser asks for. */
export const openLoginPage = (serverAddress: string) => Linking.openURL(serverAddress);
