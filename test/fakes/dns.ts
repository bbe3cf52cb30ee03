import { createSocket } from 'node:dgram';
import { once } from 'node:events';

const [NO_SUCH_NAME, TYPE_A] = [3, 1];

/** A name server on loopback. It knows these IPv4 addresses, and never answers for a name that starts with `hung`. */
export async function startDns(records: Record<string, string>, port = 0) {
  const socket = createSocket('udp4');
  const asked: string[] = [];

  socket.on('message', (query, from) => {
    const labels: string[] = [];
    let at = 12;
    for (let length; (length = query.readUInt8(at++)); at += length)
      labels.push(query.toString('latin1', at, at + length));
    const name = labels.join('.').toLowerCase();
    asked.push(name);
    if (name.startsWith('hung')) return;

    const address = query.readUInt16BE(at) === TYPE_A && records[name]?.split('.').map(Number);
    const header = [0x81, records[name] ? 0x80 : 0x80 | NO_SUCH_NAME, 0, 1, 0, address ? 1 : 0, 0, 0, 0, 0];
    // The name is a pointer to the question's, and the answer is not to be cached.
    const answer = address ? [0xc0, 12, 0, TYPE_A, 0, 1, 0, 0, 0, 0, 0, 4, ...address] : [];
    const reply = [...query.subarray(0, 2), ...header, ...query.subarray(12, at + 4), ...answer];
    socket.send(Buffer.from(reply), from.port, from.address);
  });
  await once(socket.bind(port, '127.0.0.1'), 'listening');
  return { server: `127.0.0.1:${socket.address().port}`, asked, close: () => void socket.close() };
}
