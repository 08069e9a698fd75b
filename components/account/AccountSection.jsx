import LogIn from "lucide-react-native/icons/log-in";
import Shield from "lucide-react-native/icons/shield";
import UserRound from "lucide-react-native/icons/user-round";

import { openSignIn } from "@/components/navigation/links";
import WebLinkRow from "@/components/navigation/WebLinkRow";
import Icon from "@/components/ui/Icon";
import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import SectionHeading from "@/components/ui/SectionHeading";
import Tile from "@/components/ui/Tile";
import { useUserId } from "@/hooks/queries";
import { useAccount } from "@/hooks/useAccount";
import { useServices } from "@/hooks/useServices";
import { getInitials } from "@/utils/text";

import DeleteDataRow from "./DeleteDataRow";
import SignOutRow from "./SignOutRow";

const AccountSection = () => {
  const { apiUrl } = useServices();
  const isSignedIn = useUserId() !== null;
  const { displayName, email } = useAccount().data ?? {};
  return (
    <>
      <SectionHeading title="Account" />
      <RowGroup>
        {isSignedIn ? (
          <ListRow
            title={displayName ?? "Signed in"}
            subtitle={email}
            leading={
              displayName ? (
                <Tile isRound label={getInitials(displayName)} />
              ) : (
                <Tile isRound icon={UserRound} />
              )
            }
          />
        ) : (
          <ListRow
            title="Sign in"
            subtitle="For grades, progress, tasks and tickets"
            leading={<Tile isRound icon={LogIn} />}
            onPress={openSignIn}
          />
        )}
        <WebLinkRow title="Privacy" leading={<Icon icon={Shield} />} url={`${apiUrl}/privacy`} />
        {isSignedIn && <SignOutRow />}
        <DeleteDataRow />
      </RowGroup>
    </>
  );
};

export default AccountSection;
