import { copyVendorFiles } from './copy-vendor-files';
import { runExpo } from './run-expo';

const port = process.env.PREVIEW_PORT ?? '8081';

copyVendorFiles();
console.log(`Paperlatch preview: http://localhost:${port}`);
runExpo(['start', '--web', '--localhost', '--port', port]);
