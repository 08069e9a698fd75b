// Confirms destructive actions, blocks a double submit, and warns before a draft is lost.

const dialog = document.querySelector("dialog");
const draftForm = document.querySelector("form[data-draft]");
let hasUnsavedDraft = Boolean(draftForm?.querySelector("[aria-invalid]"));
let confirmedForm = null;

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
  } else if (form.dataset.question && form !== confirmedForm) {
    event.preventDefault();
    requestConfirmation(form, button);
  } else if (form === draftForm || !hasUnsavedDraft) {
    hasUnsavedDraft = false;
    button.ariaBusy = "true";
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
  if (hasUnsavedDraft) event.preventDefault();
});

// The back-forward cache restores a page with its button still busy.
window.addEventListener("pageshow", () => {
  for (const button of document.querySelectorAll("[aria-busy]")) button.ariaBusy = null;
});
