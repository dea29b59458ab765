import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const searchPath: string = process.env.PATH ?? '';
const onPath = searchPath
  .split(delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((it) => join(folder, it)),
  )
  .find((path) => existsSync(path));

export const LAUNCH_OPTIONS: LaunchOptions = { executablePath: process.env.CHROMIUM ?? onPath };
