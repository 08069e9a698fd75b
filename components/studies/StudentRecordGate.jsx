import { router, useFocusEffect } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Unlink from "lucide-react-native/icons/unlink";
import { useCallback } from "react";

import SignInGate from "@/components/account/SignInGate";
import QueryBody from "@/components/query/QueryBody";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";
import { useAccount } from "@/hooks/useAccount";

const TICKET_HREF = {
  pathname: "/tickets/new",
  params: { subject: "Please link my college record" },
};

const UnlinkedRecord = ({ subject }) => {
  const query = useAccount();
  const { refetch } = query;

  // The college can add the student to its list at any time, so each visit checks again.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <QueryBody query={query} showsLastUpdated={false}>
      {({ email }) => (
        <StateView
          icon={Unlink}
          title="Your record isn't linked yet"
          message={`${email} isn't on the college's student list, so we can't show your ${subject}. The department can sort this out.`}
        >
          <Button
            label="Open a ticket"
            icon={LifeBuoy}
            onPress={() => router.navigate(TICKET_HREF)}
          />
        </StateView>
      )}
    </QueryBody>
  );
};

/** A SignInGate that also requires the account to be linked to a college record. */
const StudentRecordGate = ({ subject, children }) => {
  const isLinked = Boolean(useAccount().data?.studentId);
  return (
    <SignInGate subject={subject}>
      {isLinked ? children : <UnlinkedRecord subject={subject} />}
    </SignInGate>
  );
};

export default StudentRecordGate;
