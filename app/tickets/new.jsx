import { router, useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

import SignInGate from "@/components/account/SignInGate";
import Screen from "@/components/navigation/Screen";
import AttachmentsField from "@/components/tickets/AttachmentsField";
import SendFailureBanner from "@/components/tickets/SendFailureBanner";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import FieldError from "@/components/ui/FieldError";
import ScrollBody from "@/components/ui/ScrollBody";
import TextField from "@/components/ui/TextField";
import { useUserId } from "@/hooks/queries";
import { useTicketCreation } from "@/hooks/useTickets";
import { editDraft, NEW_TICKET_KEY, useTicketDraft } from "@/stores/ticketDrafts";
import { showToast } from "@/stores/toast";
import { findAttachmentsError, findBodyError, findSubjectError } from "@/utils/tickets";

const openCreatedTicket = (ticket) => {
  router.replace(`/tickets/${ticket.id}`);
  showToast("Ticket sent. We'll email you when there's a reply.");
};

const NewTicketScreen = () => {
  const isSignedIn = useUserId() !== null;
  const { subject: suggestedSubject = "" } = useLocalSearchParams();
  const draft = useTicketDraft(NEW_TICKET_KEY);
  const creation = useTicketCreation();
  const subjectRef = useRef(null);
  const bodyRef = useRef(null);
  const [showsValidation, setShowsValidation] = useState(false);

  const subject = draft.subject ?? String(suggestedSubject);
  const subjectError = findSubjectError(subject);
  const bodyError = findBodyError(draft.body);
  const attachmentsError = findAttachmentsError(draft.attachments);

  const handleSendPress = () => {
    setShowsValidation(Boolean(subjectError || bodyError || attachmentsError));
    if (subjectError) subjectRef.current.focus();
    else if (bodyError) bodyRef.current.focus();
    else if (!attachmentsError) {
      Keyboard.dismiss();
      creation.mutate(subject.trim(), { onSuccess: openCreatedTicket });
    }
  };

  const footer = (
    <>
      <FieldError message={showsValidation && attachmentsError} />
      <SendFailureBanner error={draft.sendError} onRetry={handleSendPress} />
      <Button label="Send ticket" isLoading={draft.isSending} onPress={handleSendPress} />
    </>
  );
  return (
    <Screen title="New ticket" footer={isSignedIn && footer}>
      <SignInGate subject="tickets">
        <ScrollBody>
          <TextField
            ref={subjectRef}
            label="Subject"
            placeholder="What do you need help with?"
            value={subject}
            error={showsValidation && subjectError}
            readOnly={draft.isSending}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={(text) => editDraft(NEW_TICKET_KEY, { subject: text })}
            onSubmitEditing={() => bodyRef.current.focus()}
          />
          <TextField
            ref={bodyRef}
            multiline
            label="Message"
            placeholder="Tell us what happened, and what you've tried."
            value={draft.body}
            error={showsValidation && bodyError}
            readOnly={draft.isSending}
            onChangeText={(text) => editDraft(NEW_TICKET_KEY, { subject, body: text })}
          />
          <AttachmentsField draftKey={NEW_TICKET_KEY} />
          <AppText variant="caption" color="textMuted" isCentered>
            Only you and department staff can read your ticket.
          </AppText>
        </ScrollBody>
      </SignInGate>
    </Screen>
  );
};

export default NewTicketScreen;
