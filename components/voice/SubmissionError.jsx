import FieldError from "@/components/ui/FieldError";
import { getErrorMessage } from "@/utils/errorMessages";

/** Votes and feedback are not queued, so a connection failure asks the student to retry. */
const SubmissionError = ({ error }) => {
  if (!error) return null;
  const advice = error.code === "server_unreachable" ? ". Reconnect and try again." : "";
  return <FieldError message={getErrorMessage(error) + advice} />;
};

export default SubmissionError;
