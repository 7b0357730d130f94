import { StatusBar } from "expo-status-bar"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFacesButton } from "@/components/photos/CardFacesButton"
import { PhotoPager } from "@/components/photos/PhotoPager"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { DarkThemeProvider } from "@/components/ui/themeProviders"
import { useBottomInset } from "@/lib/theme/layout"
import type { RootScreenProps } from "@/navigation/routes"

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<"PhotoViewer">) {
  const { t } = useTranslation()
  const { photos, initialIndex, targets = [] } = route.params
  const [index, setIndex] = useState(initialIndex)
  const bottomInset = useBottomInset()
  const photo = photos[index]
  const title = t("photos.position", { number: index + 1, total: photos.length })

  return (
    <DarkThemeProvider>
      <StatusBar style="light" />
      <Screen isPadded={false} header={<ScreenHeader title={title} onClose={navigation.goBack} />}>
        <PhotoPager photos={photos} initialIndex={initialIndex} onIndexChange={setIndex} />
        {photo && targets.length > 0 && (
          <View className="items-center px-5 py-2" style={{ marginBottom: bottomInset }}>
            <CardFacesButton
              variant="secondary"
              photoId={photo.id}
              cardCount={targets.length}
              onPress={uri => navigation.replace("CardPhoto", { uri, targets })}
            />
          </View>
        )}
      </Screen>
    </DarkThemeProvider>
  )
}
