import DiscardGuard from "@/components/navigation/DiscardGuard";
import TabbedScreen from "@/components/navigation/TabbedScreen";
import FeedbackTab from "@/components/voice/FeedbackTab";
import OutcomesTab from "@/components/voice/OutcomesTab";
import PollsTab from "@/components/voice/PollsTab";
import { useFeedbackForm } from "@/hooks/useFeedbackForm";

const VoiceScreen = () => {
  // Held here, so that the draft and a pending request survive a change of tab.
  const feedbackForm = useFeedbackForm();
  return (
    <>
      <TabbedScreen
        title="Voice"
        tabs={[
          { value: "polls", label: "Polls", content: <PollsTab /> },
          { value: "feedback", label: "Feedback", content: <FeedbackTab form={feedbackForm} /> },
          { value: "outcomes", label: "You said, we did", content: <OutcomesTab /> },
        ]}
      />
      <DiscardGuard hasChanges={feedbackForm.draft.text.trim() !== ""} />
    </>
  );
};

export default VoiceScreen;
