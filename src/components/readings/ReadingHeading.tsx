import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MoonCaption } from "@/components/time/MoonCaption"
import { Text } from "@/components/ui/Text"
import { getQuerentLabel, getReadingHeading } from "@/lib/readings/labels"
import type { ResolvedReading } from "@/lib/records/collection"
import { getRecordedTime } from "@/lib/time/localTime"
import { getRecordedMoonPhase } from "@/lib/time/moonPhase"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { joinLabels } from "@/lib/utils/text"

import { TagLinks } from "./labels/TagLinks"

/** In characters. A longer title is set smaller, so that the spread stays near the top. */
const MAX_LARGE_TITLE_LENGTH = 90

type ReadingHeadingProps = { content: ResolvedReading }

export function ReadingHeading({ content }: ReadingHeadingProps) {
  const { t } = useTranslation()
  const { formatRelativeDateTime } = useDateFormatter()
  const { title, subtitle } = getReadingHeading(content, t)
  const time = getRecordedTime(content)

  return (
    <View className="gap-1">
      <MoonCaption phase={getRecordedMoonPhase(content)} dateLabel={formatRelativeDateTime(time)} />
      <Text
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? "subheading" : "title"}
        isHeading
        selectable
      >
        {title}
      </Text>
      <Text variant="bodySmall" tone="muted">
        {joinLabels([content.querent && getQuerentLabel(content.querent, t), subtitle])}
      </Text>
      {content.tags.length > 0 && <TagLinks tags={content.tags} />}
    </View>
  )
}
