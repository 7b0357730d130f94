export const startup = {
  openFailed: {
    title: "Your journal didn’t open",
    body: "Nothing has been deleted. Check that your phone has some free space, then try again.",
  },
  crashed: { title: "Something went wrong", body: "Everything you saved is still here." },
  errorLog: {
    title: "If something goes wrong",
    share: "Share the error log",
    description:
      "Only technical details, never anything from your journal. The log stays on this phone unless you share it.",
    empty: "Nothing has gone wrong, so the log is empty.",
    shareFailed: "The log couldn’t be shared. Please try again.",
  },
}
