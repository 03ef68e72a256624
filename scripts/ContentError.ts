/** A fault in the input of a build. Commands print its one-line message without a stack trace. */
export class ContentError extends Error {}
