import type { Client } from '@memory-companion/client/client'
import type { Platform } from '@memory-companion/client/platform'
import { SIGN_IN_LINK_PATH } from '@memory-companion/domain/auth'
import { usePathname } from 'expo-router'
import { useEffect, useRef, useState } from 'react'
import { useDevice } from '../data/contexts'
import { acquireInstanceLock } from '../device/instanceLock'
import { openSharedClient } from './openSharedClient'

type StartupState =
  | { status: 'starting' | 'lockedByOtherTab' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; client: Client }

/** Opens the client. `restart` takes the database over from another browser tab if necessary. */
export function useClientStartup(): { state: StartupState; restart: () => void } {
  const { platform } = useDevice()
  // A sign-in link opens in a new tab, where the user expects to continue. Its screen redirects at
  // once, so this tab does not take over again when it reloads.
  const isSignInLink = usePathname() === SIGN_IN_LINK_PATH
  const [attempt, setAttempt] = useState({ shouldTakeOver: isSignInLink })
  const [state, setState] = useState<StartupState>({ status: 'starting' })
  const previousClose = useRef(Promise.resolve())

  useEffect(() => {
    async function handleLockLost(): Promise<void> {
      await startup
      // The page reloads next, and would discard a tap on "Use here" made before that.
      setState({ status: 'starting' })
      await closeClient(startup)
    }

    // expo-sqlite shares one connection for each database, so the previous client must close first.
    const startup = previousClose.current.then(() =>
      startClient(platform, attempt.shouldTakeOver, handleLockLost),
    )
    void startup.then(setState)
    return () => {
      previousClose.current = closeClient(startup).catch((error: unknown) =>
        platform.reportError(error),
      )
    }
  }, [platform, attempt])

  function restart(): void {
    setState({ status: 'starting' })
    setAttempt({ shouldTakeOver: true })
  }

  return { state, restart }
}

async function startClient(
  platform: Platform,
  shouldTakeOver: boolean,
  onLost: () => Promise<void>,
): Promise<StartupState> {
  try {
    const hasLock = await acquireInstanceLock({ shouldTakeOver, onLost })
    if (!hasLock) return { status: 'lockedByOtherTab' }
    return { status: 'ready', client: await openSharedClient(platform) }
  } catch (error) {
    platform.reportError(error)
    return { status: 'failed', error }
  }
}

async function closeClient(startup: Promise<StartupState>): Promise<void> {
  const state = await startup
  if (state.status === 'ready') await state.client.close()
}
