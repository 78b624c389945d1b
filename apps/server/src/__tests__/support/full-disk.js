// Preloaded into a command. Its disk is full for as long as the file that FULL_DISK_FLAG names exists.
import fs from 'node:fs';

const { writeSync } = fs;
fs.writeSync = (fd, ...rest) => {
  if (!fs.fstatSync(fd).isFile() || !fs.existsSync(process.env.FULL_DISK_FLAG))
    return writeSync(fd, ...rest);
  throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
};
