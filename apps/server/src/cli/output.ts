export const print = (...lines: string[]): void =>
  void process.stdout.write(`${lines.join('\n')}\n`);

/** For progress and faults, which stay out of a command's own output. */
export const report = (line: string): void => void process.stderr.write(`${line}\n`);
