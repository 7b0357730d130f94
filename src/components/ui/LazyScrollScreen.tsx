import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from "react"
import { ScrollView, View, type ScrollViewProps } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { useListContentStyle } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { Screen } from "./Screen"

const HasScrolledContext = createContext(true)

export type LazyScrollRef = ComponentRef<typeof ScrollView>

type LazyScrollScreenProps = Pick<ScrollViewProps, "refreshControl"> & {
  children: ReactNode
  header?: ReactNode
  scrollRef?: Ref<LazyScrollRef>
  className?: string
}

/** A screen whose content may include LazyContent. For a text field, use ScrollScreen. */
export function LazyScrollScreen({
  children,
  header,
  scrollRef,
  refreshControl,
  className,
}: LazyScrollScreenProps) {
  const contentStyle = useListContentStyle()
  const [hasScrolled, setHasScrolled] = useState(false)

  return (
    <Screen header={header} isPadded={false}>
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        onScroll={hasScrolled ? undefined : () => setHasScrolled(true)}
        contentContainerClassName={mergeClassNames("grow gap-3.5 pt-1", className)}
        contentContainerStyle={contentStyle}
      >
        <HasScrolledContext value={hasScrolled}>{children}</HasScrolledContext>
      </ScrollView>
    </Screen>
  )
}

/** Mounts its children once they start inside the viewport, or once its LazyScrollScreen scrolls. */
export function LazyContent({ children }: PropsWithChildren) {
  const hasScrolled = use(HasScrolledContext)
  const { height: windowHeight } = useSafeAreaFrame()
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0
  const [isInViewport, setIsInViewport] = useState(false)
  const placeholderRef = useRef<ComponentRef<typeof View>>(null)

  function checkPosition() {
    const top = placeholderRef.current?.getBoundingClientRect().top
    if (top !== undefined && top < windowHeight - tabBarHeight) setIsInViewport(true)
  }

  // Runs before the first paint. `onLayout` covers content above that shrinks later.
  useLayoutEffect(checkPosition)

  if (hasScrolled || isInViewport) return children
  return <View ref={placeholderRef} onLayout={checkPosition} style={{ height: windowHeight }} />
}
