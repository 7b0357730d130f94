import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Tag } from "@/components/ui/Tag"
import { formatTagSearch } from "@/lib/journal/search/terms"

type TagLinksProps = { tags: string[] }

export function TagLinks({ tags }: TagLinksProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function searchTag(tag: string) {
    const params = { searchText: formatTagSearch(tag) }
    navigation.navigate("Tabs", { screen: "Journal", params }, { pop: true })
  }

  return (
    // The margins cancel the padding that makes each tag a 44 pt target.
    <View className="-mt-1.5 -mb-2.5 flex-row flex-wrap gap-x-1.5">
      {tags.map((tag, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={t("reading.tags.search", { tag })}
          onPress={() => searchTag(tag)}
          className="min-h-11 max-w-full min-w-11 justify-center active:opacity-60"
        >
          <Tag label={`#${tag}`} className="justify-center" />
        </Pressable>
      ))}
    </View>
  )
}
