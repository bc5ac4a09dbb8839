// Jest awaits the function that a CommonJS setup file exports, so tests open databases synchronously.
module.exports = require('./sql-js').loadSqlJs;
