import { Stack, useNavigation } from "expo-router";
import { useEffect } from "react";

import { useUserId } from "@/hooks/queries";

const SignInNavigator = () => {
  const navigation = useNavigation();
  const isSignedIn = useUserId() !== null;

  // Closes both steps, which returns the student to the screen that they came from.
  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return <Stack screenOptions={{ headerShown: false }} />;
};

export default SignInNavigator;
