// Reads a tile's RGB bytes from standard input, and prints what LiteRT makes of it. It has a
// process of its own because LiteRT.js is an ES module that sets globals.
const { readFileSync } = require('node:fs');
const { loadLiteRtModel } = require('../../../scripts/bench/detect/liteRt');

loadLiteRtModel().then(async model => {
  const { logits, boxes } = await model(
    Float32Array.from(readFileSync(0), byte => byte / 127.5 - 1),
  );
  console.log(JSON.stringify({ logits: [...logits], boxes: [...boxes] }));
});
