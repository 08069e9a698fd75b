import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";

import { openSignIn } from "@/components/navigation/links";
import Dialog from "@/components/ui/Dialog";
import Icon from "@/components/ui/Icon";
import ListRow from "@/components/ui/ListRow";
import { useUserId } from "@/hooks/queries";
import { useDataDeletion } from "@/hooks/useDataDeletion";
import { showToast } from "@/stores/toast";
import { getErrorMessage } from "@/utils/errorMessages";

const STUDENT_MESSAGE =
  "This erases your personal tasks, tickets, reminders, notification choices and anything unsent, makes your feedback anonymous and signs you out everywhere.\n\nYour college account, grades, assigned tasks, attendance, check-ins and votes stay.";
const GUEST_MESSAGE =
  "This erases this phone's notification choices, reminders, history and anything unsent.\n\nAttendance, check-ins, votes and feedback you've sent stay. To delete an account's data too, sign in first.";

const DeleteDataRow = () => {
  const isSignedIn = useUserId() !== null;
  const deletion = useDataDeletion();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // Set when the dialog opens, because the deletion signs out before the dialog closes.
  const [message, setMessage] = useState("");
  const isSessionExpired = deletion.error?.code === "unauthorized";

  const handleRowPress = () => {
    deletion.reset();
    setMessage(isSignedIn ? STUDENT_MESSAGE : GUEST_MESSAGE);
    setIsDialogOpen(true);
  };

  const handleDeletionConfirm = () =>
    deletion.mutate(
      { isSignedIn },
      {
        onSuccess: () => {
          setIsDialogOpen(false);
          showToast("Your data has been deleted");
        },
      },
    );

  const handleSignInPress = () => {
    setIsDialogOpen(false);
    openSignIn();
  };

  const handleDialogCancel = () => {
    if (!deletion.isPending) setIsDialogOpen(false);
  };

  return (
    <>
      <ListRow
        title="Delete my data"
        titleColor="danger"
        leading={<Icon icon={Trash2} color="danger" />}
        trailing={null}
        onPress={handleRowPress}
      />
      <Dialog
        isOpen={isDialogOpen}
        icon={Trash2}
        title="Delete your data?"
        message={message}
        error={deletion.error && `We couldn't finish deleting. ${getErrorMessage(deletion.error)}`}
        confirmLabel={isSessionExpired ? "Sign in" : "Delete my data"}
        cancelLabel="Keep my data"
        isConfirming={deletion.isPending}
        onConfirm={isSessionExpired ? handleSignInPress : handleDeletionConfirm}
        onCancel={handleDialogCancel}
      />
    </>
  );
};

export default DeleteDataRow;
