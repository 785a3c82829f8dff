import type { MemoryPreview } from '@memory-companion/domain/memoryPreview'
import { useEffect, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { MemoryPhoto } from '../../memories/MemoryPhoto'
import { usePhotoUri } from '../../memories/usePhotoUri'

const SPRING_CONFIG = { duration: 300, dampingRatio: 1 }
/** The fraction of the height that a drag must cover, including its projected momentum. */
const SWIPE_THRESHOLD = 0.15
const MOMENTUM_SECONDS = 0.2
/** The fraction of a drag that is applied beyond the first or the last photo. */
const OVERSCROLL_FACTOR = 0.25
const TAP_MAX_DISTANCE = 10
const MOUNTED_PAGE_COUNT = 3

interface PhotoPagerProps {
  memories: MemoryPreview[]
  index: number
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe: (step: number) => void
  onTap: () => void
}

/** A vertical pager. It mounts only the current photo and its neighbours, which preloads them. */
export function PhotoPager({ memories, index, onSwipe, onTap }: PhotoPagerProps): ReactElement {
  const { height } = useWindowDimensions()
  const lastIndex = memories.length - 1
  /** The scroll offset, in pages. */
  const position = useSharedValue(index)

  useEffect(() => {
    position.set(withSpring(index, SPRING_CONFIG))
  }, [index, position])

  const pan = Gesture.Pan()
    // Leaves horizontal drags to the system's back gesture.
    .activeOffsetY([-TAP_MAX_DISTANCE, TAP_MAX_DISTANCE])
    .onChange(({ changeY }) => {
      const isOverscrolled = position.get() < 0 || position.get() > lastIndex
      position.set(position.get() - (changeY / height) * (isOverscrolled ? OVERSCROLL_FACTOR : 1))
    })
    .onEnd(({ translationY, velocityY }) => {
      const projectedPages = -(translationY + velocityY * MOMENTUM_SECONDS) / height
      const step = Math.abs(projectedPages) > SWIPE_THRESHOLD ? Math.sign(projectedPages) : 0
      const targetIndex = Math.min(Math.max(index + step, 0), lastIndex)
      position.set(withSpring(targetIndex, SPRING_CONFIG))
      if (targetIndex !== index) scheduleOnRN(onSwipe, step)
    })
  const tap = Gesture.Tap().maxDistance(TAP_MAX_DISTANCE).runOnJS(true).onStart(onTap)

  const firstIndex = Math.max(0, index - 1)
  const upcomingMemory = memories[index + 2]
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View aria-hidden collapsable={false} style={styles.pager}>
        {memories.slice(firstIndex, index + 2).map(({ id }, offset) => {
          const pageIndex = firstIndex + offset
          // The page that leaves on one side is reused for the one that enters on the other.
          const key = pageIndex % MOUNTED_PAGE_COUNT
          return <PhotoPage key={key} memoryId={id} index={pageIndex} position={position} />
        })}
        {upcomingMemory && <PhotoPrefetch memoryId={upcomingMemory.id} />}
      </View>
    </GestureDetector>
  )
}

/** Downloads a photo without decoding it. */
function PhotoPrefetch({ memoryId }: { memoryId: string }): null {
  usePhotoUri(memoryId, 'full')
  return null
}

interface PhotoPageProps {
  memoryId: string
  index: number
  position: SharedValue<number>
}

function PhotoPage({ memoryId, index, position }: PhotoPageProps): ReactElement {
  const { height } = useWindowDimensions()
  const animatedStyle = useAnimatedStyle(() => {
    const offset = index - position.get()
    return {
      opacity: interpolate(Math.abs(offset), [0, 1], [1, 0.4], 'clamp'),
      transform: [
        { translateY: offset * height },
        { scale: interpolate(Math.abs(offset), [0, 1], [1, 0.9], 'clamp') },
      ],
    }
  })
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <MemoryPhoto memoryId={memoryId} variant="full" contentFit="contain" style={styles.photo} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, backgroundColor: 'transparent' },
})
