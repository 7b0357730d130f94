import { use } from "react"

import { App } from "@/App"

import { CardFaceGallery } from "./controls/CardFaceGallery"
import { useDevSettings } from "./controls/devSettings"
import type { DevEnvironment } from "./devEnvironment"

export type DevAppProps = { environmentPromise: Promise<DevEnvironment> }

export function DevApp({ environmentPromise }: DevAppProps) {
  const { services } = use(environmentPromise)
  const isCardGalleryVisible = useDevSettings(settings => settings.isCardGalleryVisible)

  return isCardGalleryVisible ? <CardFaceGallery /> : <App services={services} />
}
