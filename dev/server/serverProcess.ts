import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs a server entry as a process of its own, on a free loopback port. */
export async function startServerProcess(
  settings: Record<string, string>,
  entry = 'server/main.ts',
) {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0', ...settings },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const log: string[] = [];
  createInterface(child.stderr).on('line', (line) => log.push(line));

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      log.push(line);
      if (line.includes('"listening"')) resolve(JSON.parse(line).port);
    });
    exitCode.then((code) =>
      reject(new Error(`The server exited with ${code}:\n${log.join('\n')}`)),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    log,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
