export { VictoryBar, VictoryLine, VictoryScatter } from "victory-native";
