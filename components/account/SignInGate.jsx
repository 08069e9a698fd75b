import Lock from "lucide-react-native/icons/lock";

import { openSignIn } from "@/components/navigation/links";
import Button from "@/components/ui/Button";
import ScrollBody from "@/components/ui/ScrollBody";
import StateView from "@/components/ui/StateView";
import { useUserId } from "@/hooks/queries";

/** Shows children to a signed-in student, and "Sign in to see your {subject}" to a guest. */
const SignInGate = ({ subject, children }) => {
  if (useUserId()) return children;
  return (
    <ScrollBody>
      <StateView
        icon={Lock}
        title={`Sign in to see your ${subject}`}
        message="Use your college email. It takes under a minute and needs no password."
      >
        <Button label="Sign in" onPress={openSignIn} />
      </StateView>
    </ScrollBody>
  );
};

export default SignInGate;
