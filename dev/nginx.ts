import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { userInfo } from 'node:os';
import path from 'node:path';

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts one nginx worker with all of its files in `directory`. Returns a function that stops it. */
export function startNginx(directory: string, httpBlock: string): () => void {
  const temporaryPaths = [
    'client_body',
    'proxy',
    'fastcgi',
    'uwsgi',
    'scgi',
  ].map(name => `${name}_temp_path ${name};`);
  const configPath = path.join(directory, 'nginx.conf');
  writeFileSync(
    configPath,
    `user ${userInfo().username}; pid nginx.pid; error_log error.log; worker_processes 1; events {}
     http { access_log access.log; ${temporaryPaths.join(' ')}\n${httpBlock}\n}`,
  );
  const nginxArguments = ['-p', directory, '-c', configPath, '-e', 'error.log'];
  execFileSync('nginx', [...nginxArguments, '-t', '-q']);
  execFileSync('nginx', nginxArguments, { stdio: 'ignore' });
  return () =>
    void execFileSync('nginx', [...nginxArguments, '-s', 'stop'], {
      stdio: 'ignore',
    });
}
