import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// npm writes this file last, so an interrupted install runs again.
if (!existsSync('node_modules/.package-lock.json')) {
  // A packed tarball has no lockfile.
  const command = existsSync('package-lock.json') ? 'ci' : 'install';
  execSync(`npm ${command} --include=dev`, { stdio: 'inherit' });
}
