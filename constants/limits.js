// The server's limits, in Unicode code points.
export const MAX_TITLE_LENGTH = 200;
export const MAX_BODY_LENGTH = 20_000;
