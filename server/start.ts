import { createServer } from './createServer';
import { DEFAULT_FOLDER } from './inbox';

const { FEEDBACK_HOST: host = '127.0.0.1', FEEDBACK_PORT: port = '8787' } = process.env;

createServer(DEFAULT_FOLDER, console.error)
  .listen({ host, port: Number(port) })
  .then(
    address => console.log(`Storing what is posted to ${address}/feedback in ${DEFAULT_FOLDER}`),
    error => {
      console.error(error.message);
      process.exitCode = 1;
    },
  );
