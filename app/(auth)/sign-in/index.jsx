import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import { useState } from "react";
import { Keyboard } from "react-native";

import SignInFrame from "@/components/account/SignInFrame";
import { goBack } from "@/components/navigation/links";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import TextButton from "@/components/ui/TextButton";
import TextField from "@/components/ui/TextField";
import { useCodeRequest } from "@/hooks/useAccount";
import { useDepartment } from "@/hooks/useDepartment";
import { getErrorMessage } from "@/utils/errorMessages";

const describeEmailError = (error, emailDomain) => {
  if (error.code === "validation_failed") return "Enter your full college email address";
  const isDomainKnown = error.code === "email_domain_not_allowed" && emailDomain;
  return getErrorMessage(error) + (isDomainKnown ? `, ending in @${emailDomain}` : "");
};

const EmailStepScreen = () => {
  const emailDomain = useDepartment().data?.emailDomain;
  const [emailText, setEmailText] = useState("");
  const codeRequest = useCodeRequest();

  const handleEmailChange = (text) => {
    setEmailText(text);
    if (codeRequest.isError) codeRequest.reset();
  };

  const handleEmailSubmit = () => {
    if (codeRequest.isPending) return;
    // The next step avoids the keyboard only after a show event, which an open keyboard never sends.
    Keyboard.dismiss();
    const email = emailText.trim().toLowerCase();
    codeRequest.mutate(email, {
      onSuccess: (resendDelaySeconds) =>
        router.navigate({ pathname: "/sign-in/code", params: { email, resendDelaySeconds } }),
    });
  };

  return (
    <SignInFrame title="Sign in" leading="close">
      <AppText color="onAppBarMuted">
        See your grades, progress, tasks and support tickets. We'll email you a code, so there's no
        password.
      </AppText>
      <TextField
        variant="onAppBar"
        label="College email"
        icon={Mail}
        placeholder={emailDomain && `you@${emailDomain}`}
        value={emailText}
        error={codeRequest.error && describeEmailError(codeRequest.error, emailDomain)}
        onChangeText={handleEmailChange}
        onSubmitEditing={handleEmailSubmit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
      />
      <Button
        label="Email me a code"
        variant="onAppBar"
        isLoading={codeRequest.isPending}
        onPress={handleEmailSubmit}
      />
      <TextButton label="Not now" variant="bodyBold" color="onAppBar" onPress={goBack} />
    </SignInFrame>
  );
};

export default EmailStepScreen;
