/** A condition that the developer has to fix. It is reported as one line, without a stack trace. */
export class StartupError extends Error {}
