// CommonJS, because Jest loads this module too and has no import.meta.
module.exports = __dirname;
