export const isString = (value) => typeof value === "string";

export const isStringOrNull = (value) => value === null || isString(value);

export const isTimestamp = (value) => isString(value) && !Number.isNaN(Date.parse(value));
