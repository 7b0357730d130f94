export const photos = {
  sources: {
    camera: "Camera",
    gallery: "Gallery",
  },
  position: "Photo {{number}} of {{total}}",
  remove: "Remove photo {{number}}",
  adding: "Adding photos",
  missing: "This photo isn’t on this phone yet.",
  limitReached: "There’s room for {{limit}} photos. Remove one to add another.",
  errors: {
    cameraDenied:
      "Duskleaf isn’t allowed to use the camera. You can still choose from your gallery.",
    galleryDenied: "Duskleaf isn’t allowed to see your photos. You can still use the camera.",
    pickerFailed: "That didn’t open. Please try again.",
    importFailed: "A photo couldn’t be added. Try again, or choose another.",
  },
}
