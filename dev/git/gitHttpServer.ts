import { spawn } from 'node:child_process';
import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { GIT_ENVIRONMENT } from './runGit';

export const TEST_LOGIN = { username: 'student', token: 'cortado-test-token' };

const HEADER_TERMINATOR = '\r\n\r\n';

/**
 * Serves the repositories in `rootDirectory` through `git http-backend`. Every push, and every
 * request under `/private/`, requires `TEST_LOGIN`.
 */
export function createGitListener(rootDirectory: string): RequestListener {
  const authorization = `Basic ${btoa(`${TEST_LOGIN.username}:${TEST_LOGIN.token}`)}`;
  return (request, response) => {
    const isLoginRequired = /^\/private\/|git-receive-pack$/.test(request.url ?? '');
    if (isLoginRequired && request.headers.authorization !== authorization) {
      response.writeHead(401, { 'WWW-Authenticate': 'Basic realm="Git"' }).end();
    } else {
      runHttpBackend(rootDirectory, request, response);
    }
  };
}

function runHttpBackend(
  rootDirectory: string,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const [pathInfo, queryString] = (request.url ?? '').split('?');
  const backend = spawn('git', ['http-backend'], {
    stdio: ['pipe', 'pipe', 'ignore'],
    env: {
      ...GIT_ENVIRONMENT,
      GIT_PROJECT_ROOT: rootDirectory,
      GIT_HTTP_EXPORT_ALL: '1',
      GIT_PROTOCOL: request.headers['git-protocol']?.toString(),
      REMOTE_USER: TEST_LOGIN.username,
      REQUEST_METHOD: request.method,
      PATH_INFO: pathInfo,
      QUERY_STRING: queryString,
      CONTENT_TYPE: request.headers['content-type'],
      HTTP_CONTENT_ENCODING: request.headers['content-encoding'],
    },
  });
  // The backend closes its input early when it rejects a request, and its response says why.
  request.pipe(backend.stdin).on('error', () => request.resume());
  pipeline(readCgiBody(backend.stdout, response), response).catch(() => backend.kill());
}

/** Copies the headers of a CGI program's `output` to `response`, and yields what follows them. */
async function* readCgiBody(
  output: AsyncIterable<Buffer>,
  response: ServerResponse,
): AsyncGenerator<Buffer> {
  let head = Buffer.alloc(0);
  for await (const chunk of output) {
    if (response.headersSent) {
      yield chunk;
      continue;
    }
    head = Buffer.concat([head, chunk]);
    const endOffset = head.indexOf(HEADER_TERMINATOR);
    if (endOffset !== -1) {
      const lines = head.toString('latin1', 0, endOffset).split('\r\n');
      const { Status = '200', ...headers } = Object.fromEntries(
        lines.map((line) => line.split(': ')),
      );
      response.writeHead(Number.parseInt(Status, 10), headers);
      yield head.subarray(endOffset + HEADER_TERMINATOR.length);
    }
  }
}
