import {parseArgs} from 'node:util';

import {createStubServer} from './server';

const {delay, fault} = parseArgs({
  options: {delay: {type: 'string', default: '0'}, fault: {type: 'string'}},
}).values;
const delayMs = Number(delay);
if (!(delayMs >= 0) || (fault !== undefined && fault !== '500' && fault !== 'malformed')) {
  console.error('Usage: npm run dev:stub -- [--delay MILLISECONDS] [--fault 500|malformed]');
  process.exit(1);
}

const port = Number(process.env.PORT ?? 3000);
createStubServer({delayMs, fault}).listen(port, () => {
  console.log(
    `Server: http://localhost:${port} (stub, delay: ${delayMs} ms, fault: ${fault ?? 'none'})`,
  );
});
