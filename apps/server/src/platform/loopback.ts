export const isLoopback = (address: string): boolean => /^(::1$|(::ffff:)?127\.)/.test(address);

export const isLoopbackHost = (hostname: string): boolean =>
  /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i.test(hostname);
