import { spawnExpo } from '../expo-cli';
import { copyVendorFiles } from './vendor-files';

console.log('Starting the preview. Its first page takes about a minute to bundle.');
copyVendorFiles();
const server = spawnExpo(['start', 'dev', '--web', '--localhost', ...process.argv.slice(2)]);
server.on('exit', (code) => process.exit(code));
process.on('SIGTERM', () => server.kill());
