import IdCard from "lucide-react-native/icons/id-card";

import TextField from "@/components/ui/TextField";

/** `input` is from useStudentIdInput. A maxLength would truncate a mistyped ID to a valid one. */
const StudentIdField = ({ input, showsError, ...inputProps }) => (
  <TextField
    label="Student ID"
    icon={IdCard}
    placeholder="7 digits"
    value={input.text}
    error={showsError && !input.isValid ? "Enter your 7-digit student ID" : null}
    onChangeText={input.setText}
    inputMode="numeric"
    autoComplete="off"
    enterKeyHint="done"
    {...inputProps}
  />
);

export default StudentIdField;
