/** Under Jest, an imported data file stands for its own path. */
module.exports = { process: (_, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
