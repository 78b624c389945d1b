// Preloaded into a command, which then finds the native inference runtime broken.
const { dlopen } = process;
process.dlopen = (module, file, ...rest) => {
  if (file.includes('onnxruntime')) throw new Error('no such runtime');
  return dlopen(module, file, ...rest);
};
