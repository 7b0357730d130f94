import { render, screen } from "@testing-library/react-native"

import { FlashListCell } from "./FlashListCell"

async function renderCell() {
  const onLayout = jest.fn()
  await render(<FlashListCell testID="cell" onLayout={onLayout} />)
  const emitLayout: () => void = screen.getByTestId("cell").props.onLayout
  return { onLayout, emitLayout }
}

it("gives a late layout event to the handler of the cell's current item", async () => {
  const { emitLayout } = await renderCell()
  const nextOnLayout = jest.fn()
  await screen.rerender(<FlashListCell onLayout={nextOnLayout} />)

  emitLayout()

  expect(nextOnLayout).toHaveBeenCalledTimes(1)
})

it("drops a layout event that arrives after unmounting", async () => {
  const { onLayout, emitLayout } = await renderCell()
  await screen.unmount()

  emitLayout()

  expect(onLayout).not.toHaveBeenCalled()
})
