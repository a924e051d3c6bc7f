const APP_PORT = Number(process.env.TEST_PORT ?? 4290);
const FEEDBACK_PORT = APP_PORT + 1;

module.exports = { APP_PORT, FEEDBACK_PORT };
