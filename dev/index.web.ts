import "@expo/metro-runtime"
import { registerRootComponent } from "expo"
import { createElement } from "react"

import { PreviewApp } from "./preview/PreviewApp"
import { PreviewPage } from "./preview/PreviewPage"
import { startPreview } from "./preview/startPreview"

const MIN_WIDTH_FOR_CONTROLS = 900

// A wide window shows the controls beside an iframe, which loads this entry again and runs the app.
if (window.self === window.top && window.innerWidth >= MIN_WIDTH_FOR_CONTROLS) {
  registerRootComponent(PreviewPage)
} else {
  const environmentPromise = startPreview()
  registerRootComponent(() => createElement(PreviewApp, { environmentPromise }))
}
