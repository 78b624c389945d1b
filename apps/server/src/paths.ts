import { fileURLToPath } from 'node:url';

// This file and the bundled command both sit one folder below apps/server.
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = beside('../migrations');
export const WEB_APP_DIR = beside('../../mobile/dist');
export const BLANK_DATABASE = beside('../blank-database/data.tar.gz');
export const DEMO_PICTURES_DIR = beside('../demo-pictures');
