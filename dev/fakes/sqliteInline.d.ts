// This build embeds its WebAssembly, so no host has to serve or locate a .wasm file.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  import initSqlJs from 'sql.js';

  export default initSqlJs;
}
