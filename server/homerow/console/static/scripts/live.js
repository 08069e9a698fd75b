// Polls the current page, and replaces the content of each [data-live] element that has changed.

const POLL_INTERVAL_MS = 3000;
const REQUEST_TIMEOUT_MS = 10_000;

const updateLiveElements = async () => {
  // A redirect means that the session has expired.
  const response = await fetch(window.location.href, {
    redirect: "error",
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`GET ${response.url} returned ${response.status}`);
  const latestPage = new DOMParser().parseFromString(await response.text(), "text/html");
  for (const element of document.querySelectorAll("[data-live]")) {
    const latestElement = latestPage.getElementById(element.id);
    if (!element.isEqualNode(latestElement)) element.replaceChildren(...latestElement.childNodes);
  }
};

const pollPage = async () => {
  const failureNotice = document.getElementById("live-failure");
  try {
    if (!document.hidden) await updateLiveElements();
    failureNotice.hidden = true;
  } catch {
    failureNotice.hidden = false;
  }
  setTimeout(pollPage, POLL_INTERVAL_MS);
};

setTimeout(pollPage, POLL_INTERVAL_MS);
