import { StatusBar } from "expo-status-bar"
import { useTranslation } from "react-i18next"

import { CardPhotoEditor } from "@/components/decks/cards/CardPhotoEditor"
import { EmptyState } from "@/components/ui/EmptyState"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { Spinner } from "@/components/ui/Spinner"
import { DarkThemeProvider } from "@/components/ui/themeProviders"
import { useImageSize } from "@/lib/photos/queries"
import { ImageOff } from "@/lib/theme/icons"
import type { RootScreenProps } from "@/navigation/routes"

export function CardPhotoScreen({ navigation, route }: RootScreenProps<"CardPhoto">) {
  const { t } = useTranslation()
  const { data: imageSize, isError } = useImageSize(route.params.uri)

  return (
    <DarkThemeProvider>
      <StatusBar style="light" />
      {imageSize ? (
        <CardPhotoEditor {...route.params} imageSize={imageSize} onClose={navigation.goBack} />
      ) : (
        <ScrollScreen
          header={<ScreenHeader onClose={navigation.goBack} />}
          className="justify-center"
        >
          {isError ? (
            <EmptyState
              icon={ImageOff}
              title={t("photos.crop.unreadable.title")}
              body={t("photos.crop.unreadable.body")}
              action={{ label: t("common.back"), onPress: navigation.goBack }}
            />
          ) : (
            <Spinner size="large" />
          )}
        </ScrollScreen>
      )}
    </DarkThemeProvider>
  )
}
