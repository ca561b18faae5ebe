/** Keyed by error code. A feature's own codes are under `errors` in its namespace. */
export const errors = {
  network_error: "Can't connect. Check your connection and try again.",
  timeout: "Can't connect. The server took too long to answer.",
  unknown: 'Something went wrong. Please try again.',

  validation_failed: "Some details aren't right. Check them and try again.",
  unauthorized: 'Your session has ended. Sign in again.',
  forbidden: "You aren't allowed to do that.",
  not_found: 'This is no longer available.',
  payload_too_large: "That's too large to send.",
  rate_limited: 'Too many attempts. Wait a little, then try again.',
  service_unavailable: "Basta isn't available right now. Try again in a moment.",
  internal_error: 'Something went wrong on our side. Please try again.',
  member_blocked: "You can't message this member",

  required: 'Fill this in.',
  too_short: 'This is too short.',
  too_long: 'This is too long.',
  too_small: 'This is too low.',
  too_large: 'This is too high.',
  invalid: "This doesn't look right.",
};
