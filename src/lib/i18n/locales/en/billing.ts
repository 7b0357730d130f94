export const billing = {
  quota: {
    unused: "{{remainingCount}} of {{limit}} readings left",
    renewing: "{{remainingCount}} of {{limit}} readings left, renews on {{date}}",
    hint: "Shows what Premium offers",
  },
}
