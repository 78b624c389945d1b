import { nativeRuntimeProblem } from '@ar-clothing/tryon';

/** What to tell an operator whose try-ons would run on the slow inference runtime. */
export async function slowRuntimeWarning(): Promise<string | undefined> {
  const problem = await nativeRuntimeProblem();
  return (
    problem &&
    `Try-ons will be slow: they run on WebAssembly, because onnxruntime-node does not load (${problem}). Install again with ONNXRUNTIME_NODE_INSTALL=skip.`
  );
}
