import { View } from "react-native";

import FieldError from "@/components/ui/FieldError";
import { useVisibleFieldRef } from "@/hooks/useFieldScrolling";
import { getErrorMessage } from "@/utils/errorMessages";

/** Votes and feedback are not queued, so a connection failure asks the student to retry. */
const SubmissionError = ({ error }) => {
  const errorRef = useVisibleFieldRef({ error });
  if (!error) return null;
  const advice = error.code === "server_unreachable" ? ". Reconnect and try again." : "";
  return (
    <View ref={errorRef}>
      <FieldError message={getErrorMessage(error) + advice} />
    </View>
  );
};

export default SubmissionError;
