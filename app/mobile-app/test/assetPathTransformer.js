module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
