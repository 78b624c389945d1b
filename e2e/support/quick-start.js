// Loaded into each test's shop. Optimising the embedded database's WebAssembly takes a third of
// the start, and a shop that lives for seconds never earns that back. Its engine still optimises.
import { setFlagsFromString } from 'node:v8';

if (process.argv.includes('serve')) {
  setFlagsFromString('--no-wasm-tier-up');
  setFlagsFromString('--no-wasm-dynamic-tiering');
}
