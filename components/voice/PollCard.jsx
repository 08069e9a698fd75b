import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import { SPACING } from "@/constants/theme";

import PollBadges from "./PollBadges";
import PollBody from "./PollBody";

const PollCard = ({ poll, isFetching }) => (
  <Card>
    <View style={styles.badges}>
      <PollBadges poll={poll} />
    </View>
    <AppText role="heading" variant="cardTitle">
      {poll.question}
    </AppText>
    <PollBody poll={poll} isFetching={isFetching} />
  </Card>
);

export default PollCard;

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
