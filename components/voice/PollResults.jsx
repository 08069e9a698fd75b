import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { COMPACT_FONT_SCALE } from "@/constants/theme";
import { useAnimatedPercent } from "@/hooks/useAnimatedPercent";
import { useColors } from "@/hooks/useColors";
import { countVotes, getVotePercent } from "@/utils/polls";
import { formatCount } from "@/utils/text";

import PollOption, { PollOptionGroup } from "./PollOption";

const ResultBar = ({ percent }) => {
  const colors = useColors();
  const widthPercent = useAnimatedPercent(percent);
  const widthStyle = useAnimatedStyle(() => ({ width: `${widthPercent.value}%` }));
  return (
    <Animated.View style={[styles.bar, { backgroundColor: colors.primaryTint }, widthStyle]} />
  );
};

const PollResults = ({ poll }) => {
  const totalVoteCount = countVotes(poll.results);

  const renderResult = ({ optionId, label, voteCount }) => {
    const percent = getVotePercent(voteCount, totalVoteCount);
    const isChecked = optionId === poll.vote?.optionId;
    return (
      <PollOption
        key={optionId}
        disabled
        label={label}
        aria-label={`${label}, ${percent}%, ${formatCount(voteCount, "vote")}`}
        isChecked={isChecked}
        background={<ResultBar percent={percent} />}
        trailing={
          <>
            {isChecked && <Icon icon={CircleCheck} size={18} />}
            <AppText variant="bodyBold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {percent}%
            </AppText>
          </>
        }
      />
    );
  };

  return (
    <>
      <PollOptionGroup poll={poll}>{poll.results.map(renderResult)}</PollOptionGroup>
      <AppText variant="caption" color="textMuted">
        {formatCount(totalVoteCount, "vote")}
      </AppText>
    </>
  );
};

export default PollResults;

const styles = StyleSheet.create({
  bar: { position: "absolute", top: 0, bottom: 0, left: 0 },
});
