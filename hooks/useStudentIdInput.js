import { useState } from "react";

import { isStudentId } from "@/utils/submissions";

import { useAccount } from "./useAccount";
import { useLastSubmittedValue } from "./useSubmissions";

/** The state of a StudentIdField. It starts with the account's ID, or the last one submitted. */
export const useStudentIdInput = () => {
  const linkedStudentId = useAccount().data?.studentId;
  const lastStudentId = useLastSubmittedValue("studentId");
  const [editedText, setText] = useState(null);
  const text = editedText ?? linkedStudentId ?? lastStudentId ?? "";
  const studentId = text.trim();
  return {
    text,
    setText,
    studentId,
    isValid: isStudentId(studentId),
    isFromAccount: editedText === null && Boolean(linkedStudentId),
  };
};
