import concurrently, {type Command} from 'concurrently';
import {existsSync} from 'node:fs';

const SERVER_ADDRESS_PATTERN = /^Server: (\S+)/m;

function waitForServerAddress(server: Command): Promise<string> {
  return new Promise(resolve => {
    server.stdout.subscribe(chunk => {
      const match = SERVER_ADDRESS_PATTERN.exec(chunk.toString());
      if (match) {
        resolve(match[1]);
      }
    });
  });
}

/** Starts the server first, so that its failure is the only message and the app gets its address. */
async function startDev(serverCommand: string): Promise<void> {
  const server = concurrently([{name: 'server', command: serverCommand}], {prefixColors: 'cyan'});
  const apiBaseUrl = await Promise.race([waitForServerAddress(server.commands[0]), server.result]);
  if (typeof apiBaseUrl !== 'string') {
    return;
  }
  const env = {API_BASE_URL: apiBaseUrl};
  const clients = concurrently(
    [
      {name: 'metro', command: 'react-native start --no-interactive', env},
      {name: 'preview', command: 'npm run --silent preview', env},
    ],
    {prefixColors: ['yellow', 'magenta']},
  );
  await Promise.race([server.result, clients.result]).finally(() => {
    [...server.commands, ...clients.commands].forEach(command => command.kill());
  });
}

const [mode, ...stubArguments] = process.argv.slice(2);
const isStubMode = mode === 'stub';
if (!isStubMode && !existsSync('server/node_modules')) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}
startDev(
  isStubMode
    ? `tsx dev/stubBackend/main.ts ${stubArguments.join(' ')}`
    : 'npm --prefix server run --silent dev',
).catch(() => {
  process.exitCode = 1;
});
