// Confirms destructive actions, blocks a double submit, and warns before a draft is lost.

const dialog = document.querySelector("dialog");
const draftForm = document.querySelector("form[data-draft]");
let hasUnsavedDraft = draftForm?.dataset.draft === "unsaved";
let confirmedForm = null;

// Back restores the input of a submitted draft, and submitting it again would add a second record.
const needsConfirmation = (form) =>
  form.dataset.question &&
  form !== confirmedForm &&
  (form !== draftForm || history.state?.isDraftSubmitted);

const clearBusyButtons = () => {
  for (const button of document.querySelectorAll("[aria-busy]")) button.ariaBusy = null;
};

const requestConfirmation = (form, button) => {
  dialog.querySelector("#dialog-question").textContent = form.dataset.question;
  dialog.querySelector("#dialog-warning").textContent = form.dataset.warning;
  dialog.querySelector("#dialog-confirm").textContent = button.textContent;
  dialog.returnValue = "";
  dialog.onclose = () => {
    if (dialog.returnValue !== "confirm") return;
    confirmedForm = form;
    form.requestSubmit(button);
    confirmedForm = null;
  };
  dialog.showModal();
};

document.addEventListener("submit", (event) => {
  const { target: form, submitter: button } = event;
  if (form.method !== "post") return;
  if (button.ariaBusy) {
    event.preventDefault();
  } else if (needsConfirmation(form)) {
    event.preventDefault();
    requestConfirmation(form, button);
  } else if (form === draftForm || !hasUnsavedDraft) {
    button.ariaBusy = "true";
    if (form === draftForm) history.replaceState({ isDraftSubmitted: true }, "");
  }
});

// A browser submits an incomplete date as empty, which the server would read as "no date".
draftForm?.addEventListener("submit", (event) => {
  const incompleteInput = [...draftForm.elements].find((input) => input.validity.badInput);
  if (!incompleteInput) return;
  event.preventDefault();
  event.stopPropagation();
  incompleteInput.reportValidity();
});

draftForm?.addEventListener("input", () => (hasUnsavedDraft = true));

window.addEventListener("beforeunload", (event) => {
  if (hasUnsavedDraft && !document.querySelector("[aria-busy]")) event.preventDefault();
});

// A button would stay busy in a page from the back-forward cache, and after the browser's Stop.
window.addEventListener("pageshow", clearBusyButtons);
window.navigation?.addEventListener("navigateerror", clearBusyButtons);
