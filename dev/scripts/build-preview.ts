import { copyVendorFiles } from './copy-vendor-files';
import { runExpo } from './run-expo';

copyVendorFiles();
runExpo(['export', '--platform', 'web', '--no-minify', ...process.argv.slice(2)]);
