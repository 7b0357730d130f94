import { StatusBar } from "expo-status-bar"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ScopedTheme } from "uniwind"

import { PhotoPager } from "@/components/photos/PhotoPager"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import type { RootScreenProps } from "@/navigation/routes"

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<"PhotoViewer">) {
  const { t } = useTranslation()
  const { photos, initialIndex } = route.params
  const [index, setIndex] = useState(initialIndex)
  const title = t("photos.position", { number: index + 1, total: photos.length })

  return (
    <ScopedTheme theme="dark">
      <StatusBar style="light" />
      <Screen isPadded={false} header={<ScreenHeader title={title} onClose={navigation.goBack} />}>
        <PhotoPager photos={photos} initialIndex={initialIndex} onIndexChange={setIndex} />
      </Screen>
    </ScopedTheme>
  )
}
