import { use } from "react"

import { App } from "@/App"

import { CardFaceGallery } from "./CardFaceGallery"
import type { DevEnvironment } from "./createDevServices"
import { useDevSettings } from "./devSettings"

export type DevAppProps = { environmentPromise: Promise<DevEnvironment> }

export function DevApp({ environmentPromise }: DevAppProps) {
  const { services } = use(environmentPromise)
  const isCardGalleryVisible = useDevSettings(settings => settings.isCardGalleryVisible)

  return isCardGalleryVisible ? <CardFaceGallery /> : <App services={services} />
}
