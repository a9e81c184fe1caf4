// Fails if the production export in the given directory holds a module from dev/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios', 'web'];
const [exportDirectory] = process.argv.slice(2);

for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const projectSources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources)
    .filter((source) => !source.includes('node_modules'));
  if (!projectSources.some((source) => source.includes('/src/'))) {
    throw new Error(`The ${platform} source maps name no module from src/.`);
  }
  const devSources = projectSources.filter((source) => source.includes('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds modules from dev/: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${projectSources.length} project modules, none from dev/`);
}
