const SENSITIVE_PATTERNS = [/[^\s@]+@[^\s@]+/g, /eyJ[\w.-]+/g];

/** Logs only the error's message, without emails and tokens: a request error holds its body. */
export function logError(operation: string, error: unknown): void {
  const message = SENSITIVE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '[redacted]'),
    String(error),
  );
  console.warn(`${operation} failed: ${message}`);
}
