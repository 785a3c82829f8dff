import { once } from 'node:events'
import { createServer, type AddressInfo, type Socket } from 'node:net'
import { onTestFinished } from 'vitest'

// Producing these replies on a real server needs superuser rights, which the tests do not require.
export const LOGIN_ACCEPTED = Buffer.concat([
  encodeMessage('R', '\0\0\0\0'),
  encodeMessage('Z', 'I'),
])
export const PASSWORD_CHALLENGE = [
  encodeMessage('R', '\0\0\0\x0aSCRAM-SHA-256\0\0'),
  encodeMessage('R', '\0\0\0\x0br=nonce,s=c2FsdA==,i=4096'),
]

export function encodeError(sqlState: string) {
  return encodeMessage('E', `SERROR\0C${sqlState}\0MSQLSTATE ${sqlState}\0\0`)
}

/** Sends the next of `replies` for each client message. Listens on `socketPath` or a free port. */
export async function startFakePostgres(replies: Buffer[], socketPath?: string) {
  const server = createServer((socket) => sendReplies(socket, [...replies]))
  server.listen(socketPath ? { path: socketPath } : { host: '127.0.0.1', port: 0 })
  await once(server, 'listening')
  onTestFinished(() => void server.close())
  return {
    port: (server.address() as AddressInfo).port,
    close: () => once(server.close(), 'close'),
  }
}

function sendReplies(socket: Socket, pendingReplies: Buffer[]) {
  socket.on('error', () => socket.destroy())
  socket.on('data', () => {
    const reply = pendingReplies.shift()
    if (reply) socket.write(reply)
    else socket.end()
  })
}

function encodeMessage(type: string, body: string) {
  const length = Buffer.alloc(4)
  length.writeInt32BE(length.length + body.length)
  return Buffer.concat([Buffer.from(type), length, Buffer.from(body)])
}
