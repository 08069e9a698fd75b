import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";

import Dialog from "@/components/ui/Dialog";
import Icon from "@/components/ui/Icon";
import ListRow from "@/components/ui/ListRow";
import { useUserId } from "@/hooks/queries";
import { countUnsentWork, signOut } from "@/stores/accountLifecycle";
import { showToast } from "@/stores/toast";
import { formatCount } from "@/utils/text";

const completeSignOut = () => {
  signOut();
  showToast("You're signed out");
};

const SignOutRow = () => {
  const userId = useUserId();
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  const handleSignOutPress = () =>
    countUnsentWork(userId) > 0 ? setIsWarningOpen(true) : completeSignOut();

  return (
    <>
      <ListRow
        title="Sign out"
        leading={<Icon icon={LogOut} />}
        trailing={null}
        onPress={handleSignOutPress}
      />
      <Dialog
        isOpen={isWarningOpen}
        icon={LogOut}
        title="You have unsent work"
        message={`Signing out now will lose ${formatCount(countUnsentWork(userId), "change")} that the department hasn't received yet.`}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={completeSignOut}
        onCancel={() => setIsWarningOpen(false)}
      />
    </>
  );
};

export default SignOutRow;
