import { useState } from "react"

import { Ellipsis } from "@/lib/theme/icons"

import type { Action } from "./Button"
import { IconButton } from "./IconButton"
import { ListRow } from "./ListRow"
import { ListSection } from "./ListSection"
import { Sheet, type SheetProps } from "./Sheet"

/** `false` entries are skipped, so that an action can be conditional. */
type MenuActions = ((Action & { tone?: "danger" }) | false)[]

type ActionMenuProps = {
  /** The button's accessible name. */
  label: string
  title: string
  actions: MenuActions
}

/** A header button that opens a sheet of further actions. */
export function ActionMenu({ label, ...sheetProps }: ActionMenuProps) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={label}
        onPress={() => setIsOpen(true)}
        className="-mr-2.5"
      />
      <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  )
}

/** Each action closes the sheet. `children` appear below the actions. */
export function ActionSheet({
  actions,
  children,
  ...sheetProps
}: SheetProps & { actions: MenuActions }) {
  function runAction(action: Action) {
    sheetProps.onClose()
    action.onPress()
  }

  return (
    <Sheet {...sheetProps}>
      <ListSection>
        {actions
          .filter(action => action !== false)
          .map(action => (
            <ListRow
              key={action.label}
              {...action}
              hasChevron={false}
              onPress={() => runAction(action)}
            />
          ))}
      </ListSection>
      {children}
    </Sheet>
  )
}
