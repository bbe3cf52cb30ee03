import { ServerResponse, type IncomingMessage, type Server } from 'node:http';

/** Gives a request for a WebSocket to its route, which may refuse it like any other, or take over its socket. */
export function routeUpgrade(server: Server, request: IncomingMessage) {
  const { socket } = request;
  const response = new ServerResponse(request).once('finish', () => socket.destroySoon());
  response.shouldKeepAlive = false;
  socket.on('error', () => {});
  try {
    response.assignSocket(socket);
  } catch {
    // It came behind another request, which has yet to be answered.
    return void socket.destroy();
  }
  server.emit('request', request, response);
}
