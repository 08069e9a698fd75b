import { Keyboard, StyleSheet, View } from "react-native";

import Button from "@/components/ui/Button";
import RowGroup from "@/components/ui/RowGroup";
import ScrollBody from "@/components/ui/ScrollBody";
import SelectField from "@/components/ui/SelectField";
import TextField from "@/components/ui/TextField";
import { SPACING } from "@/constants/theme";
import { FEEDBACK_TOPICS, formatFeedbackLength } from "@/utils/feedback";

import AnonymityRow from "./AnonymityRow";
import FeedbackResult from "./FeedbackResult";
import SubmissionError from "./SubmissionError";

const TOPIC_OPTIONS = FEEDBACK_TOPICS.map((topic) => ({ value: topic, label: topic }));

/** `form` is the result of useFeedbackForm. */
const FeedbackTab = ({ form: { draft, errors, submission, updateDraft, submitDraft } }) => {
  if (submission.isSuccess) {
    return <FeedbackResult feedback={submission.data} onSendMore={submission.reset} />;
  }

  const handleSendPress = () => {
    Keyboard.dismiss();
    submitDraft();
  };

  return (
    <ScrollBody>
      <SelectField
        label="Topic"
        placeholder="What's it about?"
        options={TOPIC_OPTIONS}
        value={draft.topic}
        error={errors.topic}
        onChange={(topic) => updateDraft({ topic })}
      />
      <TextField
        multiline
        label="Your feedback"
        placeholder="What's working well, and what could be better?"
        value={draft.text}
        error={errors.text}
        counter={formatFeedbackLength(draft.text)}
        readOnly={submission.isPending}
        onChangeText={(text) => updateDraft({ text })}
      />
      <RowGroup>
        <AnonymityRow
          isAnonymous={draft.isAnonymous}
          isDisabled={submission.isPending}
          onToggle={(isAnonymous) => updateDraft({ isAnonymous })}
        />
      </RowGroup>
      <View style={styles.footer}>
        <SubmissionError error={submission.error} />
        <Button label="Send feedback" isLoading={submission.isPending} onPress={handleSendPress} />
      </View>
    </ScrollBody>
  );
};

export default FeedbackTab;

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, marginTop: "auto" },
});
