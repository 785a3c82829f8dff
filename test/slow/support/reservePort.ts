import { once } from 'node:events'
import { connect, createServer, type AddressInfo } from 'node:net'
import { LOOPBACK_HOST } from '@memory-companion/dev/startup/ports'

/**
 * Returns a loopback port on which a server can listen, stop and listen again. Until `release`, an
 * open connection on the port keeps the system from assigning it to a server that asks for port 0.
 */
export async function reservePort() {
  const server = createServer().listen(0, LOOPBACK_HOST)
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  const socket = connect(port, LOOPBACK_HOST)
  await once(server, 'connection')
  server.close()
  return { port, release: () => socket.destroy() }
}
