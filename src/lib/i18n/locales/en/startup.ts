export const startup = {
  openFailed: {
    title: "Your journal didn’t open",
    body: "Nothing has been deleted. Check that your phone has some free space, then try again.",
  },
  crashed: { title: "Something went wrong", body: "Everything you saved is still here." },
}
