import Check from "lucide-react-native/icons/check";

import { goBack } from "@/components/navigation/links";
import Button from "@/components/ui/Button";
import ScrollBody from "@/components/ui/ScrollBody";
import StateView from "@/components/ui/StateView";
import { useAccessibilityAnnouncement } from "@/hooks/useAccessibilityAnnouncement";

const TITLE = "Feedback sent";

const FeedbackResult = ({ feedback, onSendMore }) => {
  useAccessibilityAnnouncement(TITLE);
  const attribution = feedback.anonymous ? "anonymously" : "with your name";
  return (
    <ScrollBody>
      <StateView
        icon={Check}
        tone="success"
        title={TITLE}
        message={`Thank you. It was sent ${attribution}. If it leads to a change, you'll see it in “You said, we did”.`}
      >
        <Button label="Done" onPress={goBack} />
        <Button label="Send more" variant="secondary" onPress={onSendMore} />
      </StateView>
    </ScrollBody>
  );
};

export default FeedbackResult;
