/**
 * A copy of an error for a crash report: its kind and where it happened. A message can quote a
 * name or an address, so only the engine's own, which quote code, are kept.
 */
export function withoutPersonalData(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`A thrown ${typeof thrown}`);
  const quotesCode = thrown instanceof TypeError || thrown instanceof ReferenceError;
  const report = new Error(quotesCode ? thrown.message : thrown.name);
  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  report.stack = [`${thrown.name}: ${report.message}`, ...frames].join('\n');
  return report;
}
