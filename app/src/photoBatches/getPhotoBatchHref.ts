import type { Href } from 'expo-router'

export function getPhotoBatchHref(id: string): Href {
  return { pathname: '/photos/[id]', params: { id } }
}
