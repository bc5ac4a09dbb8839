// Serves the static export of the preview on the port given as the argument. Each route gets index.html.
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { extname, join, normalize } from 'node:path';

const EXPORT_DIRECTORY = 'dev/dist';
const CONTENT_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
};

createServer((request, response) => {
  const { pathname } = new URL(request.url, 'http://localhost');
  const requestedPath = join(EXPORT_DIRECTORY, normalize(decodeURIComponent(pathname)));
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const path = isFile ? requestedPath : join(EXPORT_DIRECTORY, 'index.html');
  response.setHeader('Content-Type', CONTENT_TYPES[extname(path)] ?? 'application/octet-stream');
  createReadStream(path).pipe(response);
}).listen(Number(process.argv[2]), '127.0.0.1');
