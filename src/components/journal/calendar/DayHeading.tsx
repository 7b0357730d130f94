import { MoonCaption } from "@/components/time/MoonCaption"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { getMoonPhase } from "@/lib/time/moonPhase"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { capitalizeText } from "@/lib/utils/text"

type DayHeadingProps = { date: string }

export function DayHeading({ date }: DayHeadingProps) {
  const { formatDate } = useDateFormatter()

  return (
    <SectionHeader
      title={capitalizeText(formatDate(date, "weekdayDayMonth"))}
      className="pt-4 pb-3"
    >
      <MoonCaption phase={getMoonPhase(date)} />
    </SectionHeader>
  )
}
