/** The student's wording for each error code of the API and of the API client. */
const ERROR_MESSAGES = {
  server_unreachable: "Can't reach the server",
  rate_limit_exceeded: "Too many tries. Wait a minute and try again.",
  unauthorized: "You've been signed out. Sign in again to carry on.",
  not_found: "This has been removed.",
  validation_failed: "Check what you entered and try again.",

  email_domain_not_allowed: "Use your college email address",
  mail_unavailable: "We couldn't send the email. Try again in a moment.",
  sign_in_code_attempts_exceeded: "Too many wrong tries. Ask for a new code.",
  sign_in_code_expired: "That code has expired. Ask for a new one.",
  sign_in_code_incorrect: "That code isn't right. Check it and try again.",
  sign_in_locked:
    "Too many wrong codes. Try again tomorrow, or ask the department to unlock your account.",

  attendance_duplicate: "Already recorded today",
  check_in_closed: "Check-in closed",
  check_in_code_unknown: "Code not recognised",
  check_in_duplicate: "Already checked in",
  check_in_not_open: "Check-in isn't open yet",
  course_archived: "That course has finished",
  course_unknown: "That course is no longer listed",
  recorded_at_out_of_range: "Your phone's clock is wrong",
  submission_expired: "Not sent within 24 hours",
  submission_not_saved: "Couldn't save to this phone",

  poll_closed: "This poll has closed.",
  poll_not_open: "This poll isn't open yet.",
  vote_duplicate: "A vote has already been cast from this phone or account.",

  attachment_empty: "That file is empty.",
  attachment_name_too_long: "That file's name is too long. Rename it and try again.",
  attachment_quota_exceeded: "You've uploaded a lot of files today. Try again tomorrow.",
  attachment_too_large: "That file is over 10 MB. Choose a smaller one.",
  attachment_type_not_allowed: "Attach a PDF, PNG, JPEG, HEIC, text, Office or ZIP file.",
  attachment_unavailable: "An attachment has expired. Remove it and attach it again.",
  ticket_forbidden: "This ticket belongs to another account.",
};

export const getErrorMessage = ({ code }) =>
  ERROR_MESSAGES[code] ?? "Something went wrong. Please try again.";
