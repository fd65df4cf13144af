import { runExpo } from '../expo-cli';
import { copyVendorFiles } from './vendor-files';

copyVendorFiles();
console.log('Starting the preview. Its first page takes up to a minute to bundle.');
runExpo(['start', 'dev', '--web', '--localhost', ...process.argv.slice(2)]);
