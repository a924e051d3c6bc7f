// The app's own build, with the tests' feedback server as its address.
import { mergeConfig } from 'vite';
import appConfig from '../../../web/vite.config.mts';
import ports from './ports.js';

const feedbackUrl = `http://127.0.0.1:${ports.FEEDBACK_PORT}/feedback`;
const testAddress = {
  name: 'test-address',
  load: id => (id.endsWith('/app.json') ? JSON.stringify({ feedbackUrl }) : null),
};

export default environment =>
  mergeConfig(appConfig(environment), {
    plugins: [testAddress],
    build: { outDir: 'dist-test' },
    preview: { host: '127.0.0.1', port: ports.APP_PORT, strictPort: true },
  });
