import { useMutation } from "@tanstack/react-query";

import { getAccount, requestSignInCode, verifySignInCode } from "@/services/api/accounts";
import { createPersonalKey, queryClient } from "@/services/queryClient";
import { startSession } from "@/stores/accountLifecycle";

import { usePersonalQuery } from "./queries";

const RESEND_DELAY_SECONDS = 60;

/** The signed-in account. `data.studentId` is null while the college record is not linked. */
export const useAccount = () =>
  usePersonalQuery({ queryKey: ["account"], queryFn: getAccount, meta: { isPersisted: true } });

/** Resolves with the seconds until a resend is allowed. A code sent moments ago counts as sent. */
const ensureCodeSent = async (email) => {
  try {
    await requestSignInCode({ email });
    return RESEND_DELAY_SECONDS;
  } catch (error) {
    if (error.code !== "sign_in_code_resend_too_soon") throw error;
    return error.retryAfterSeconds;
  }
};

export const useCodeRequest = () => useMutation({ mutationFn: ensureCodeSent });

export const useCodeVerification = () =>
  useMutation({
    mutationFn: ({ email, code }) => verifySignInCode({ email, code }),
    onSuccess: ({ token, user }) => {
      queryClient.setQueryData(createPersonalKey(user.id, "account"), user);
      startSession({ token, userId: user.id });
    },
  });
