import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

interface ServerProcess {
  readonly url: string;
  readonly logLines: readonly string[];
  /** Sends SIGTERM and returns the exit code. */
  stopServer(): Promise<number | null>;
}

/** Runs the server's entry point in a child process, on a free loopback port. */
export async function startServerProcess(environment: NodeJS.Dict<string>): Promise<ServerProcess> {
  const childProcess = spawn(process.execPath, ['--require', 'tsx/cjs', 'src/main.ts'], {
    cwd: join(__dirname, '..'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
  });
  const exitCode = new Promise<number | null>((resolve) => childProcess.on('close', resolve));
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [childProcess.stdout, childProcess.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        const listeningUrl = /listening at (http:[^"]+)/.exec(line)?.[1];
        if (listeningUrl !== undefined) resolve(listeningUrl);
      });
    }
    void exitCode.then(() => reject(new Error(logLines.join('\n'))));
  });
  return {
    url,
    logLines,
    stopServer() {
      childProcess.kill('SIGTERM');
      return exitCode;
    },
  };
}
