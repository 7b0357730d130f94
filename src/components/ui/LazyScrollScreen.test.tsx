import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { Text, View } from "react-native"

import { LazyContent, LazyScrollScreen } from "./LazyScrollScreen"

// The mocked window is 640 points high.
const TOP_IN_WINDOW = 600
const TOP_BELOW_WINDOW = 700

function setContentTop(top: number) {
  jest.spyOn(View.prototype, "getBoundingClientRect").mockReturnValue({ top })
}

async function renderScreen(contentTop: number, tabBarHeight?: number) {
  setContentTop(contentTop)
  await render(
    <BottomTabBarHeightContext value={tabBarHeight}>
      <LazyScrollScreen>
        <Text>Heading</Text>
        <LazyContent>
          <Text>Chart</Text>
        </LazyContent>
      </LazyScrollScreen>
    </BottomTabBarHeightContext>,
  )
}

it("mounts content that starts inside the window", async () => {
  await renderScreen(TOP_IN_WINDOW)

  expect(screen.getByText("Chart")).toBeOnTheScreen()
})

it("does not mount content below the window", async () => {
  await renderScreen(TOP_BELOW_WINDOW)

  expect(screen.queryByText("Chart")).not.toBeOnTheScreen()
})

it("does not mount content that starts behind the tab bar", async () => {
  await renderScreen(TOP_IN_WINDOW, 60)

  expect(screen.queryByText("Chart")).not.toBeOnTheScreen()
})

it("mounts content below the window on the first scroll", async () => {
  await renderScreen(TOP_BELOW_WINDOW)

  const [scrollView] = screen.container.queryAll(({ type }) => type === "RCTScrollView")
  await fireEvent.scroll(scrollView!)

  expect(screen.getByText("Chart")).toBeOnTheScreen()
})

it("mounts content that moves into the window without a scroll", async () => {
  await renderScreen(TOP_BELOW_WINDOW)
  const [placeholder] = screen.container.queryAll(({ props }) => props.style?.height === 640)

  setContentTop(TOP_IN_WINDOW)
  await fireEvent(placeholder!, "layout")

  expect(screen.getByText("Chart")).toBeOnTheScreen()
})
