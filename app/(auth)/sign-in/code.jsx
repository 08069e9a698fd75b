import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import CodeInput, { CODE_LENGTH } from "@/components/account/CodeInput";
import SignInFrame from "@/components/account/SignInFrame";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import TextButton from "@/components/ui/TextButton";
import { useCodeRequest, useCodeVerification } from "@/hooks/useAccount";
import { useCountdown } from "@/hooks/useCountdown";
import { showToast } from "@/stores/toast";
import { getErrorMessage } from "@/utils/errorMessages";

const formatCountdown = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

const CodeStepScreen = () => {
  const { email, resendDelaySeconds } = useLocalSearchParams();
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState(null);
  const [remainingSeconds, restartCountdown] = useCountdown(Number(resendDelaySeconds) || 0);
  const codeRequest = useCodeRequest();
  const verification = useCodeVerification();

  if (!email) return <Redirect href="/sign-in" />;

  const showError = (error) => setErrorMessage(getErrorMessage(error));

  const submitCode = (enteredCode) => {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorMessage("Enter all 6 digits");
    } else if (!verification.isPending) {
      setErrorMessage(null);
      verification.mutate({ email, code: enteredCode }, { onError: showError });
    }
  };

  const handleCodeChange = (enteredCode) => {
    if (enteredCode === code) return;
    setCode(enteredCode);
    setErrorMessage(null);
    if (enteredCode.length === CODE_LENGTH) submitCode(enteredCode);
  };

  const handleCodeSent = (delaySeconds) => {
    setCode("");
    setErrorMessage(null);
    restartCountdown(delaySeconds);
    showToast("We've sent a new code");
  };

  return (
    <SignInFrame title="Check your email">
      <AppText color="onAppBarMuted">
        Enter the 6-digit code we sent to{" "}
        <AppText variant="bodyBold" color="onAppBar">
          {email}
        </AppText>
        . It works for 10 minutes.
      </AppText>
      <CodeInput value={code} error={errorMessage} onChange={handleCodeChange} />
      <Button
        label="Sign in"
        variant="onAppBar"
        isLoading={verification.isPending}
        onPress={() => submitCode(code)}
      />
      {remainingSeconds > 0 ? (
        <TextButton
          label={`Send a new code in ${formatCountdown(remainingSeconds)}`}
          variant="body"
          color="onAppBarMuted"
          disabled
        />
      ) : (
        <TextButton
          label={codeRequest.isPending ? "Sending…" : "Send a new code"}
          variant="bodyBold"
          color="onAppBar"
          disabled={codeRequest.isPending}
          onPress={() =>
            codeRequest.mutate(email, { onSuccess: handleCodeSent, onError: showError })
          }
        />
      )}
    </SignInFrame>
  );
};

export default CodeStepScreen;
