import { MoonCaption } from "@/components/moon/MoonCaption"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { capitalizeText } from "@/lib/text/capitalize"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

type DayHeadingProps = { date: string }

export function DayHeading({ date }: DayHeadingProps) {
  const { formatDate } = useDateFormatter()

  return (
    <SectionHeader
      title={capitalizeText(formatDate(date, "weekdayDayMonth"))}
      className="pt-4 pb-3"
    >
      <MoonCaption localDate={date} />
    </SectionHeader>
  )
}
