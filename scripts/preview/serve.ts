import { startPreviewServer } from './server';

console.log('Starting the preview. Its first page takes about a minute to bundle.');
const server = startPreviewServer(process.argv.slice(2), 'inherit');
server.on('exit', (code) => process.exit(code));
process.on('SIGTERM', () => server.kill());
